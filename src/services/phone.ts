import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { Tokens, User } from '../../contract/api/accounts';
import { SECOND } from '../../contract/time';
import type { Device } from '../device';
import type { Clock } from '../device/clock';
import { Library } from '../offline/library';
import { LocalStore } from '../offline/localStore';
import { createNetworkStore } from '../store/network';
import type { Preferences } from '../store/preferences';
import { inBackground } from '../utils/inBackground';
import { takingTurns } from '../utils/takingTurns';
import { Account } from './account';
import { Api } from './api';
import { deletedUserIds } from './deletedUsers';
import { gatherFamily } from './family';
import { createPreferencesStore, type PreferencesStore } from './preferences';
import { createQueryClient } from './queryClient';
import { Reader } from './reader';
import type { ServerLink } from './serverLink';

/** What an entry point hands to the app. */
export interface PhoneParts {
  device: Device;
  server: ServerLink;
  clock: Clock;
}

interface Roster {
  accounts: Account[];
  active?: Account;
}

/** The app without its screens: who is signed in, and what they share. */
export class Phone {
  readonly device: Device;
  readonly server: ServerLink;
  readonly clock: Clock;
  readonly network = createNetworkStore();
  readonly roster = createStore<Roster>(() => ({ accounts: [] }));
  readonly preferences: PreferencesStore;
  readonly library: Library;
  /** For the routes that need no sign-in. */
  readonly api: Api;
  readonly queries: QueryClient;
  readonly reader: Reader;
  /** Runs a system picker, or something that must wait for it to close. */
  readonly pickerTurn = takingTurns();
  private readonly admitInTurn = takingTurns();
  private readonly fetchInTurn = takingTurns();
  private readonly store: LocalStore;
  private subscriptions: (() => void)[] = [];

  constructor({ device, server, clock }: PhoneParts) {
    this.device = device;
    this.server = server;
    this.clock = clock;
    this.store = new LocalStore(device.storage);
    this.preferences = createPreferencesStore(this.store, device.locale);
    this.library = new Library(this.store.within('library'), device.files);
    this.reader = new Reader(device.speech, () => this.preferences.getState().speechRate);
    this.api = new Api(this, device.files);
    this.queries = createQueryClient(this.store.within('queries'));
  }

  /** Reads the phone's storage. It waits for no request. */
  async start(): Promise<void> {
    const [saved] = await Promise.all([
      this.store.get<{ ids: string[]; activeId?: string }>('roster'),
      this.preferences.load(),
      this.library.load(),
    ]);
    const accounts = await Promise.all((saved?.ids ?? []).map(id => this.openAccount(id)));
    const active = accounts.find(({ id }) => id === saved?.activeId);
    this.roster.setState({ accounts, active });
    this.preferences.showFor(active);

    this.subscriptions = [
      this.device.connectivity.subscribe(connected => {
        if (connected !== (this.network.getState().reach === 'online')) this.syncAll();
      }),
      this.network.subscribe(({ reach }, before) => {
        const { active } = this.roster.getState();
        if (reach !== 'online') active?.sync.keepTrying();
        else if (before.reach !== 'online') active?.catchUp();
      }),
    ];
    this.wake();
  }

  /** Called at launch, and on each return from the background. */
  wake(): void {
    this.syncAll();
    this.roster.getState().active?.catchUp();
    inBackground(this.eraseDeleted());
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.roster.getState().accounts.forEach(account => account.stop());
  }

  setPreferences(changes: Partial<Preferences>): Promise<void> {
    return this.preferences.save(changes, this.roster.getState().active);
  }

  find(id: string): Account | undefined {
    return this.roster.getState().accounts.find(account => account.id === id);
  }

  async signIn(signedIn: Tokens & { user: User }): Promise<Account> {
    const account = await this.admit(signedIn);
    await this.switchTo(account);
    return account;
  }

  /** Adds someone to the phone, without handing it to them. */
  admit({ user, ...tokens }: Tokens & { user: User }): Promise<Account> {
    return this.admitInTurn(async () => {
      const account = this.find(user.id) ?? (await this.openAccount(user.id));
      // A new sign-in must prove the PIN to the server, and an iPhone's keychain outlives the app.
      await account.pin.forget();
      await account.session.keep(tokens);
      await account.replica.accept({ users: [user] });
      const { accounts, active } = this.roster.getState();
      await this.setRoster({ accounts: [...new Set([...accounts, account])], active });
      account.sync.soon();
      return account;
    });
  }

  /** Signs one of the holder's profiles in, unless it is already here. */
  fetchProfile(holder: Account, id: string): Promise<void> {
    return this.fetchInTurn(async () => {
      if (!this.find(id))
        await this.admit(await holder.api.call('POST /profiles/:id/session', { params: { id } }));
    });
  }

  async switchTo(account: Account): Promise<void> {
    const { accounts, active: before } = this.roster.getState();
    before?.chat.line.close();
    account.pin.close();
    const saved = this.setRoster({ accounts, active: account });
    this.wake();
    await saved;
  }

  async signOut(account: Account): Promise<void> {
    // The phone forgets the tokens whether or not the server can be told.
    const told = account.api.call('POST /auth/sign-out', {}).catch(() => undefined);
    await Promise.race([told, new Promise<void>(resolve => setTimeout(resolve, 2 * SECOND))]);
    await this.forget(account, 'keep');
  }

  /** Takes someone off the phone, with their family's profiles. */
  async forget(account: Account, unsentWork: 'keep' | 'erase'): Promise<void> {
    const { accounts, active } = this.roster.getState();
    const leaving = accounts.filter(
      other => other === account || other.user().holderId === account.id,
    );
    const staying = accounts.filter(other => !leaving.includes(other));
    const next = staying.find(other => other === active) ?? staying[0];
    if (next !== active) next?.pin.close();
    await this.setRoster({ accounts: staying, active: next }).finally(() =>
      Promise.all(leaving.map(leaver => leaver.forget({ unsentWork }))),
    );
    if (next !== active) this.wake();
  }

  /** Each account's work goes out under its own tokens, whoever is using the phone. */
  private syncAll(): void {
    const { accounts, active } = this.roster.getState();
    for (const account of accounts) {
      if (account === active || account.replica.pending().length > 0) account.sync.soon();
    }
  }

  /** Unsent work waits for its owner's return, which a deleted one will never make. */
  private async eraseDeleted(): Promise<void> {
    for (const id of await deletedUserIds(this))
      await this.createAccount(id).forget({ unsentWork: 'erase' });
  }

  private async dropRefused(account: Account): Promise<void> {
    await this.forget(account, 'keep');
    // The holder may have gone too, or have put someone else in this place.
    this.find(account.user().holderId ?? '')?.sync.soon();
    await this.eraseDeleted();
  }

  private createAccount(id: string): Account {
    const account: Account = new Account(id, {
      device: this.device,
      clock: this.clock,
      library: this.library,
      transport: this,
      wantsMedia: () => !this.preferences.getState().textOnly,
      onSynced: () => inBackground(gatherFamily(this, account)),
      onRefused: () => inBackground(this.dropRefused(account)),
    });
    return account;
  }

  private async openAccount(id: string): Promise<Account> {
    const account = this.createAccount(id);
    await account.load();
    return account;
  }

  private async setRoster({ accounts, active }: Roster): Promise<void> {
    this.roster.setState({ accounts, active });
    this.preferences.showFor(active);
    // Removing needs no room on a full disk.
    if (accounts.length === 0) return this.store.remove(['roster']);
    await this.store.set({ roster: { ids: accounts.map(({ id }) => id), activeId: active?.id } });
  }
}
