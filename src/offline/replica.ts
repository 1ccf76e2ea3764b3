import { v4 as newId } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Reply } from '../../contract/api';
import type { Changes, Work } from '../../contract/api/sync';
import type { ErrorCode } from '../../contract/errors';
import type { Clock } from '../device/clock';
import { takingTurns } from '../utils/takingTurns';
import type { LocalStore } from './localStore';
import { RecordPages } from './recordPages';
import { applyPatches, patchesOf, type Patch, type Records } from './records';

export interface QueuedWork {
  id: string;
  /** Its place in the queue, which a change of the phone's date can't disturb. */
  order: number;
  at: number;
  work: Work;
  /** How the records look until the server has had its say. */
  patches: Patch[];
  refusal?: ErrorCode;
}

export interface ReplicaState {
  records: Records;
  outbox: QueuedWork[];
}

/** One user's records as the server last sent them, with their unsent work laid on top. */
export class Replica {
  readonly state = createStore<ReplicaState>(() => ({ records: {}, outbox: [] }));
  cursor?: string;
  private confirmed: Records = {};
  private readonly queue = new Map<string, QueuedWork>();
  private lastOrder = 0;
  private readonly pages: RecordPages;
  private readonly inTurn = takingTurns();

  constructor(
    private readonly cache: LocalStore,
    private readonly outbox: LocalStore,
    private readonly clock: Clock,
  ) {
    this.pages = new RecordPages(cache);
  }

  async load(): Promise<void> {
    const [patches, queued, cursor] = await Promise.all([
      this.pages.load(),
      this.outbox.values<QueuedWork>(),
      this.cache.get<string>('cursor'),
    ]);
    this.cursor = cursor;
    this.confirmed = applyPatches({}, patches);
    for (const item of queued) {
      this.queue.set(item.id, item);
      this.lastOrder = Math.max(this.lastOrder, item.order);
    }
    this.publish();
  }

  /** Resolves once the work is safe on the phone. */
  async add(work: Work, patches: Patch[], id: string = newId()): Promise<void> {
    await this.enqueue([{ id, order: ++this.lastOrder, at: this.clock.now(), work, patches }]);
  }

  /** The work to send, oldest first. What was refused waits for the user's decision. */
  pending(): QueuedWork[] {
    return this.state.getState().outbox.filter(item => !item.refusal);
  }

  retry(item: QueuedWork): Promise<void> {
    return this.enqueue([{ ...item, refusal: undefined }]);
  }

  async discard(ids: string[]): Promise<void> {
    await this.outbox.remove(ids);
    ids.forEach(id => this.queue.delete(id));
    this.publish();
  }

  /** Outside a sync, the cursor loses its hash of the user record, which no longer describes ours. */
  async accept(
    changes: Changes,
    cursor: string | undefined = this.cursor?.replace(/\..*/, '.0'),
  ): Promise<void> {
    const patches = patchesOf(changes);
    await this.inTurn(() => this.pages.save(patches, cursor ? { cursor } : {}));
    this.cursor = cursor;
    this.confirmed = applyPatches(this.confirmed, patches);
    this.publish();
  }

  async settle({ results, changes, cursor, more }: Reply<'POST /sync'>): Promise<void> {
    await this.accept(changes, cursor);
    // The work's own records come with the last page, and sending it again is harmless.
    if (more) return;
    await this.discard(results.filter(result => !result.refusal).map(result => result.id));
    for (const { id, refusal } of results) {
      const item = this.queue.get(id);
      if (item && refusal) await this.enqueue([{ ...item, refusal }]);
    }
  }

  private async enqueue(items: QueuedWork[]): Promise<void> {
    await this.outbox.set(Object.fromEntries(items.map(item => [item.id, item])));
    items.forEach(item => this.queue.set(item.id, item));
    this.publish();
  }

  private publish(): void {
    const outbox = [...this.queue.values()].sort((a, b) => a.order - b.order);
    const patches = outbox.flatMap(item => (item.refusal ? [] : item.patches));
    this.state.setState({ outbox, records: applyPatches(this.confirmed, patches) });
  }
}
