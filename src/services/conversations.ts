import { createStore } from 'zustand/vanilla';
import type { Reply } from '../../contract/api';
import type { Message } from '../../contract/api/chat';
import { isPassing } from '../../contract/errors';
import { SECOND } from '../../contract/time';
import { takingTurns } from '../utils/takingTurns';
import type { Api } from './api';

export interface Conversation {
  /** In order. Missing until the first page has come. */
  messages?: Message[];
  olderCursor?: string;
  /** Nothing that the user may see is missing up to this number. */
  completeTo: number;
  error?: unknown;
}

const RETRY_AFTER = 5 * SECOND;

function merged(held: Message[] = [], arrivals: Message[]): Message[] {
  return [...new Map([...held, ...arrivals].map(message => [message.seq, message])).values()].sort(
    (a, b) => a.seq - b.seq,
  );
}

/** Whatever comes before this number belongs to a page that has yet to be fetched. */
function startOf({ messages, olderCursor }: Conversation): number {
  return (olderCursor && messages?.[0]?.seq) || 1;
}

/** The threads that are open on screen, kept whole and in order whatever the socket drops. */
export class Conversations {
  readonly state = createStore<Record<string, Conversation | undefined>>(() => ({}));
  // Fetches take turns, so that an older reply never lands on a newer one.
  private readonly inTurn = takingTurns();
  private readonly retries = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly api: Api,
    private readonly socket: { connected: boolean },
  ) {}

  open(threadId: string): () => void {
    this.state.setState({ [threadId]: { completeTo: 0 } });
    void this.reload(threadId);
    return () => this.state.setState({ [threadId]: undefined });
  }

  openIds(): string[] {
    return Object.entries(this.state.getState()).flatMap(([threadId, conversation]) =>
      conversation ? [threadId] : [],
    );
  }

  /** Starts again from the latest page. */
  reload(id: string): Promise<void> {
    return this.fetch(id, held => this.readLatest(id, held));
  }

  loadOlder(id: string): Promise<void> {
    const cursor = this.state.getState()[id]?.olderCursor;
    return this.fetch(id, async ({ olderCursor }) => {
      if (!cursor || cursor !== olderCursor) return;
      const { items, nextCursor } = await this.page(id, { cursor });
      this.update(id, ({ messages }) => ({
        messages: merged(messages, items),
        olderCursor: nextCursor,
      }));
    });
  }

  /** Fetches what was missed and drops what has been hidden, keeping the reader's place. */
  catchUp(id: string): Promise<void> {
    return this.fetch(id, held => {
      if (!held.messages) return this.readLatest(id, held);
      return this.readAfter(id, startOf(held) - 1);
    });
  }

  receive(message: Message): void {
    const { threadId, seq } = message;
    const held = this.state.getState()[threadId];
    if (!held || seq < startOf(held)) return;
    const follows = held.messages && seq <= held.completeTo + 1;
    if (held.messages)
      this.update(threadId, () => ({
        messages: merged(held.messages, [message]),
        completeTo: follows ? Math.max(seq, held.completeTo) : held.completeTo,
      }));
    if (!follows) void this.fillGap(threadId, seq);
  }

  private fillGap(id: string, seq: number): Promise<void> {
    return this.fetch(id, async held => {
      if (!held.messages) await this.readLatest(id, held);
      else if (held.completeTo < seq) await this.readAfter(id, held.completeTo);
    });
  }

  private async readLatest(id: string, { messages: before = [] }: Conversation): Promise<void> {
    const { items, nextCursor } = await this.page(id, {});
    this.update(id, ({ messages }) => ({
      messages: merged(
        messages?.filter(message => !before.includes(message)),
        items,
      ),
      completeTo: items.at(-1)?.seq ?? 0,
      olderCursor: nextCursor,
    }));
  }

  private async readAfter(id: string, after: number): Promise<void> {
    const before = this.state.getState()[id]?.messages;
    if (!before) return;
    const { items, nextCursor } = await this.page(id, { after: String(after) });
    const completeTo = items.at(-1)?.seq ?? after;
    const replaced = new Set(
      before.filter(({ seq }) => seq > after && (!nextCursor || seq <= completeTo)),
    );
    this.update(id, ({ messages }) => ({
      messages: merged(
        messages?.filter(message => !replaced.has(message)),
        items,
      ),
      completeTo,
    }));
    if (nextCursor) await this.readAfter(id, completeTo);
  }

  private page(
    id: string,
    query: { cursor?: string; after?: string },
  ): Promise<Reply<'GET /threads/:id/messages'>> {
    return this.api.call('GET /threads/:id/messages', { params: { id }, query });
  }

  private fetch(id: string, load: (held: Conversation) => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      const held = this.state.getState()[id];
      if (held)
        await load(held).catch((error: unknown) => {
          this.update(id, () => ({ error, ...(!isPassing(error) && { messages: undefined }) }));
          // The socket may have stayed up, and then nothing else would ask again.
          if (isPassing(error)) this.retryLater(id);
        });
    });
  }

  private retryLater(id: string): void {
    clearTimeout(this.retries.get(id));
    const retry = (): void => {
      if (this.socket.connected) void this.catchUp(id);
    };
    this.retries.set(id, setTimeout(retry, RETRY_AFTER * (0.5 + Math.random())));
  }

  private update(id: string, change: (held: Conversation) => Partial<Conversation>): void {
    const held = this.state.getState()[id];
    if (held) this.state.setState({ [id]: { ...held, error: undefined, ...change(held) } });
  }
}
