import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Tokens, User } from '../../contract/api/accounts';
import { SECOND } from '../../contract/time';
import type { Device } from '../device';
import type { Clock } from '../device/clock';
import { Library } from '../offline/library';
import { LocalStore } from '../offline/localStore';
import { createNetworkStore } from '../store/network';
import { defaultPreferences, type Preferences } from '../store/preferences';
import { inBackground } from '../utils/inBackground';
import { takingTurns } from '../utils/takingTurns';
import { Account, storedUserIds } from './account';
import { Api } from './api';
import { gatherFamily } from './family';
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
  readonly preferences: StoreApi<Preferences>;
  readonly library: Library;
  /** For the routes that need no sign-in. */
  readonly api: Api;
  readonly queries: QueryClient;
  readonly reader: Reader;
  /** Runs a system picker, or something that must wait for it to close. */
  readonly pickerTurn = takingTurns();
  private readonly admitInTurn = takingTurns();
  private readonly fetchInTurn = takingTurns();
  private sharedPreferences: Preferences;
  private readonly store: LocalStore;
  private subscriptions: (() => void)[] = [];

  constructor({ device, server, clock }: PhoneParts) {
    this.device = device;
    this.server = server;
    this.clock = clock;
    this.store = new LocalStore(device.storage);
    this.sharedPreferences = defaultPreferences(device.locale);
    this.preferences = createStore(() => this.sharedPreferences);
    this.library = new Library(this.store.within('library'), device.files);
    this.reader = new Reader(device.speech, () => this.preferences.getState().speechRate);
    this.api = new Api(this, device.files);
    this.queries = createQueryClient(this.store.within('queries'));
  }

  /** Reads the phone's storage. It waits for no request. */
  async start(): Promise<void> {
    const [saved, preferences] = await Promise.all([
      this.store.get<{ ids: string[]; activeId?: string }>('roster'),
      this.store.get<Preferences>('preferences'),
      this.library.load(),
    ]);
    const accounts = await Promise.all((saved?.ids ?? []).map(id => this.openAccount(id)));
    this.sharedPreferences = { ...this.sharedPreferences, ...preferences };
    this.roster.setState({ accounts, active: accounts.find(({ id }) => id === saved?.activeId) });
    this.showPreferences();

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

  async setPreferences(changes: Partial<Preferences>): Promise<void> {
    const { active } = this.roster.getState();
    this.preferences.setState(changes);
    if (active && (changes.appearance || changes.speechRate)) return active.keepTastes(changes);
    this.sharedPreferences = { ...this.sharedPreferences, ...changes };
    await this.store.set({ preferences: this.sharedPreferences });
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
    const absent = (await storedUserIds(this.device.storage)).filter(id => !this.find(id));
    if (absent.length === 0) return;
    const { ids } = await this.api.call('POST /auth/deleted', { body: { ids: absent } });
    for (const id of ids) await this.createAccount(id).forget({ unsentWork: 'erase' });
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

  private showPreferences(): void {
    const { active } = this.roster.getState();
    this.preferences.setState({ ...this.sharedPreferences, ...active?.tastes });
  }

  private async setRoster({ accounts, active }: Roster): Promise<void> {
    this.roster.setState({ accounts, active });
    this.showPreferences();
    // Removing needs no room on a full disk.
    if (accounts.length === 0) return this.store.remove(['roster']);
    await this.store.set({ roster: { ids: accounts.map(({ id }) => id), activeId: active?.id } });
  }
}
