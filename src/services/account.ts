import type { QueryClient } from '@tanstack/react-query';
import type { RouteName } from '../../contract/api';
import type { ProfileEdit, User } from '../../contract/api/accounts';
import type { Work } from '../../contract/api/sync';
import type { Device } from '../device';
import type { Clock } from '../device/clock';
import { Downloader } from '../offline/downloader';
import type { Library } from '../offline/library';
import { FORMAT, LocalStore } from '../offline/localStore';
import type { Patch } from '../offline/records';
import { Replica } from '../offline/replica';
import { Sync } from '../offline/sync';
import type { Preferences } from '../store/preferences';
import { inBackground } from '../utils/inBackground';
import { Api } from './api';
import { Chat } from './chat';
import { redeemUnfinished } from './credits';
import { ExamRoom } from './examRoom';
import { submitSitting } from './learning';
import { PinLock } from './pinLock';
import { createQueryClient, restoreQueries } from './queryClient';
import { Session } from './session';
import type { Transport } from './transport';

export interface AccountParts {
  device: Pick<Device, 'storage' | 'keychain' | 'files' | 'billing'>;
  clock: Clock;
  transport: Transport;
  library: Library;
  wantsMedia(): boolean;
  onSynced(): void;
  onRefused(): void;
}

/** The preferences that each person on a phone sets for themselves. */
export type Tastes = Partial<Pick<Preferences, 'appearance' | 'speechRate'>>;

/** All that belongs to one signed-in user. Accounts share nothing, so no reply can land in another's. */
export class Account {
  readonly clock: Clock;
  readonly library: Library;
  readonly session: Session;
  readonly api: Api;
  readonly replica: Replica;
  readonly sync: Sync;
  readonly downloader: Downloader;
  readonly queries: QueryClient;
  readonly chat: Chat;
  readonly pin: PinLock;
  readonly exams: ExamRoom;
  /** Copies of what the server holds. Signing out clears them. */
  readonly cache: LocalStore;
  /** Unfinished work. Like the outbox, it waits for its owner's return. */
  readonly drafts: LocalStore;
  /** Where the user's private files go. */
  readonly folder: string;
  /** For files that may stay only while they are on screen. */
  readonly passingFolder: string;
  tastes?: Tastes;
  private readonly store: LocalStore;

  constructor(
    readonly id: string,
    private readonly parts: AccountParts,
  ) {
    const { device, clock, transport, library, wantsMedia } = parts;
    this.clock = clock;
    this.library = library;
    this.folder = `${FORMAT}/users/${id}`;
    this.passingFolder = `${this.folder}/passing`;
    this.store = new LocalStore(device.storage).within(`users/${id}`);
    this.cache = this.store.within('cache');
    this.drafts = this.store.within('drafts');
    this.session = new Session(id, { ...parts, keychain: device.keychain });
    this.api = new Api(transport, device.files, this.session);
    this.replica = new Replica(this.cache, this.store.within('outbox'), clock);
    this.sync = new Sync(this.replica, this.api, clock, parts.onSynced);
    this.pin = new PinLock(this, device.keychain);
    this.downloader = new Downloader({
      userId: id,
      api: this.api,
      files: device.files,
      library,
      wantsMedia,
    });
    this.queries = createQueryClient(this.cache.within('queries'));
    this.chat = new Chat(this, transport.server);
    this.exams = new ExamRoom(this.drafts.within('papers'), clock, paper =>
      submitSitting(this, paper, paper),
    );
  }

  async load(): Promise<void> {
    inBackground(this.parts.device.files.remove(this.passingFolder));
    await Promise.all([
      this.replica.load().then(() => this.exams.load()),
      this.chat.load(),
      this.cache.get<Tastes>('tastes').then(tastes => (this.tastes = tastes)),
      restoreQueries(this.queries, this.cache.within('queries')),
    ]);
  }

  user(): User {
    const user = this.replica.state.getState().records.users?.[this.id];
    if (!user) throw new Error('An account is always stored with its user');
    return user;
  }

  /** Marks what these routes gave as out of date, and fetches what is on screen. */
  async refresh(...names: RouteName[]): Promise<void> {
    await Promise.all(names.map(name => this.queries.invalidateQueries({ queryKey: [name] })));
  }

  /** Saves work on the phone, shows its effect at once, and sends it when it can. */
  async queue(work: Work, patches: Patch[], id?: string): Promise<void> {
    await this.replica.add(work, patches, id);
    this.sync.soon();
  }

  editProfile(fields: ProfileEdit): Promise<void> {
    return this.queue({ kind: 'profile', fields }, [
      { collection: 'users', fields: { ...fields, id: this.id } },
    ]);
  }

  keepTastes(changes: Tastes): Promise<void> {
    this.tastes = { ...this.tastes, ...changes };
    return this.cache.set({ tastes: this.tastes });
  }

  /** Picks up what a lost connection or a spell in the background left undone. */
  catchUp(): void {
    const { billing } = this.parts.device;
    if (billing) inBackground(redeemUnfinished(this, billing));
    this.chat.line.connect();
    inBackground(this.downloader.resumeAll());
    inBackground(
      this.queries.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
    );
  }

  stop(): void {
    this.sync.stop();
    this.exams.stop();
    this.chat.line.close();
    this.queries.clear();
  }

  async forget({ unsentWork }: { unsentWork: 'keep' | 'erase' }): Promise<void> {
    this.stop();
    await this.session.end();
    await this.pin.forget();
    await (unsentWork === 'keep' ? this.cache : this.store).clear();
    await this.parts.device.files.remove(this.folder);
    await this.library.release(this.id);
  }
}
