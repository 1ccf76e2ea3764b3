import { createStore } from 'zustand/vanilla';
import type { Reply } from '../../contract/api';
import type { Message } from '../../contract/api/chat';
import { isPassing } from '../../contract/errors';
import { takingTurns } from '../utils/takingTurns';
import { Api } from './api';

export interface Conversation {
  /** In order. Missing until the first page has come. */
  messages?: Message[];
  olderCursor?: string;
  /** Nothing that the user may see is missing up to this number. */
  completeTo: number;
  error?: unknown;
}

function merged(held: Message[] = [], arrivals: Message[]): Message[] {
  return [...new Map([...held, ...arrivals].map(message => [message.seq, message])).values()].sort(
    (a, b) => a.seq - b.seq,
  );
}

/** The threads that are open on screen, kept whole and in order whatever the socket drops. */
export class Conversations {
  readonly state = createStore<Record<string, Conversation | undefined>>(() => ({}));
  // Fetches take turns, so that an older reply never lands on a newer one.
  private readonly inTurn = takingTurns();

  constructor(private readonly api: Api) {}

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

  /** Starts again from the latest page, which drops whatever has been hidden. */
  reload(id: string): Promise<void> {
    return this.fetch(id, async ({ messages: before = [] }) => {
      const { items, nextCursor } = await this.page(id, {});
      this.update(id, ({ messages }) => ({
        messages: merged(
          messages?.filter(message => !before.includes(message)),
          items,
        ),
        completeTo: items.at(-1)?.seq ?? 0,
        olderCursor: nextCursor,
      }));
    });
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

  catchUp(id: string): Promise<void> {
    return this.fetch(id, async ({ messages: loaded, completeTo }) => {
      if (!loaded) return void this.reload(id);
      const { items, nextCursor } = await this.page(id, { after: String(completeTo) });
      this.update(id, ({ messages }) => ({
        messages: merged(messages, items),
        completeTo: items.at(-1)?.seq ?? completeTo,
      }));
      if (nextCursor) void this.catchUp(id);
    });
  }

  receive(message: Message): void {
    const { threadId, seq } = message;
    const held = this.state.getState()[threadId];
    if (!held) return;
    const follows = held.messages && seq <= held.completeTo + 1;
    if (held.messages)
      this.update(threadId, () => ({
        messages: merged(held.messages, [message]),
        completeTo: follows ? Math.max(seq, held.completeTo) : held.completeTo,
      }));
    if (!follows) void this.catchUp(threadId);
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
        await load(held).catch((error: unknown) =>
          this.update(id, () => ({ error, ...(!isPassing(error) && { messages: undefined }) })),
        );
    });
  }

  private update(id: string, change: (held: Conversation) => Partial<Conversation>): void {
    const held = this.state.getState()[id];
    if (held) this.state.setState({ [id]: { ...held, error: undefined, ...change(held) } });
  }
}
