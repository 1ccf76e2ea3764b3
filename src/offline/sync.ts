import { limits } from '../../contract/limits';
import { MINUTE, SECOND } from '../../contract/time';
import type { Clock } from '../device/clock';
import type { Api } from '../services/api';
import { inBackground } from '../utils/inBackground';
import type { Replica } from './replica';

const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = MINUTE;

/** Exchanges a replica's work for the server's changes, and keeps trying while that fails. */
export class Sync {
  private running?: Promise<void>;
  private wanted = false;
  private failures = 0;
  private retry?: ReturnType<typeof setTimeout>;
  private stopped = false;

  constructor(
    private readonly replica: Replica,
    private readonly api: Api,
    private readonly clock: Clock,
    private readonly onSynced: () => void,
  ) {}

  /** Resolves once a request made after this call has left nothing to send or fetch. */
  run(): Promise<void> {
    this.wanted = true;
    return (this.running ??= this.drain());
  }

  soon(): void {
    if (!this.stopped) inBackground(this.run());
  }

  /** Makes sure that a try is coming, without adding one. */
  keepTrying(): void {
    if (this.running || this.retry || this.stopped) return;
    const delay = Math.min(FIRST_RETRY * 2 ** this.failures++, LONGEST_RETRY);
    // The jitter spreads out the phones of a town whose network comes back.
    this.retry = setTimeout(() => this.soon(), delay * (0.5 + Math.random()));
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private async drain(): Promise<void> {
    clearTimeout(this.retry);
    this.retry = undefined;
    let done = false;
    try {
      while (!done) {
        this.wanted = false;
        const more = await this.exchange();
        done = !more && !this.wanted && this.replica.pending().length === 0;
      }
      this.failures = 0;
      this.onSynced();
    } finally {
      this.running = undefined;
      if (!done) this.keepTrying();
    }
  }

  private async exchange(): Promise<boolean> {
    const { replica } = this;
    const items = replica
      .pending()
      .slice(0, limits.syncBatch)
      .map(({ id, at, work }) => ({ id, at, work }));
    const reply = await this.api.call('POST /sync', {
      body: { cursor: replica.cursor, sentAt: this.clock.now(), items },
    });
    await replica.settle(reply);
    return reply.more;
  }
}
