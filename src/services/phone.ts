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
import { Account } from './account';
import { Api } from './api';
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
  private readonly inTurn = takingTurns();
  private readonly store: LocalStore;
  private subscriptions: (() => void)[] = [];

  constructor({ device, server, clock }: PhoneParts) {
    this.device = device;
    this.server = server;
    this.clock = clock;
    this.store = new LocalStore(device.storage);
    this.preferences = createStore(() => defaultPreferences(device.locale));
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
    this.preferences.setState({ ...preferences });
    this.roster.setState({ accounts, active: accounts.find(({ id }) => id === saved?.activeId) });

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
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.roster.getState().accounts.forEach(account => account.stop());
  }

  async setPreferences(changes: Partial<Preferences>): Promise<void> {
    this.preferences.setState(changes);
    await this.store.set({ preferences: this.preferences.getState() });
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
  async admit({ user, ...tokens }: Tokens & { user: User }): Promise<Account> {
    const account = await this.openAccount(user.id);
    await account.session.keep(tokens);
    await account.replica.accept({ users: [user] });
    const { accounts, active } = this.roster.getState();
    await this.setRoster({
      accounts: [...accounts.filter(({ id }) => id !== user.id), account],
      active,
    });
    account.sync.soon();
    return account;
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

  /** Brings in the profiles that were added on another phone, or before this one was bought. */
  private async gatherFamily(holder: Account): Promise<void> {
    const here = this.roster
      .getState()
      .accounts.filter(account => account.user().holderId === holder.id);
    if (here.length === holder.user().profileCount) return;
    // Those that were removed or have left find out by syncing.
    here.forEach(profile => profile.sync.soon());
    for (const { id } of (await holder.api.call('GET /profiles', {})).items) {
      if (!this.find(id))
        await this.admit(await holder.api.call('POST /profiles/:id/session', { params: { id } }));
    }
  }

  private async openAccount(id: string): Promise<Account> {
    const account: Account = new Account(id, {
      device: this.device,
      clock: this.clock,
      library: this.library,
      transport: this,
      wantsMedia: () => !this.preferences.getState().textOnly,
      onSynced: () => inBackground(this.inTurn(() => this.gatherFamily(account))),
      onRefused: () => inBackground(this.forget(account, 'keep')),
    });
    await account.load();
    return account;
  }

  private async setRoster({ accounts, active }: Roster): Promise<void> {
    this.roster.setState({ accounts, active });
    // Removing needs no room on a full disk.
    if (accounts.length === 0) return this.store.remove(['roster']);
    await this.store.set({ roster: { ids: accounts.map(({ id }) => id), activeId: active?.id } });
  }
}
