import type { QueryClient } from '@tanstack/react-query';
import { v4 as newId } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Reply } from '../../contract/api';
import type { Message, MessageSend, Thread } from '../../contract/api/chat';
import { Failure, hasCode, type ErrorCode } from '../../contract/errors';
import type { LocalStore } from '../offline/localStore';
import { inBackground } from '../utils/inBackground';
import { takingTurns } from '../utils/takingTurns';
import type { Api } from './api';
import { ChatSocket } from './chatSocket';
import { Conversations } from './conversations';
import type { ServerLink } from './serverLink';
import type { Session } from './session';

export interface OutgoingMessage extends MessageSend {
  writtenAt: number;
  /** Why it isn't sent. Without one, it is on its way. */
  failure?: ErrorCode;
}

interface ChatParts {
  id: string;
  api: Api;
  session: Session;
  queries: QueryClient;
  drafts: LocalStore;
}

/** One user's live chat: what is unread, what is open, and what has yet to be sent. */
export class Chat {
  readonly state = createStore(() => ({ unread: 0, outgoing: [] as OutgoingMessage[] }));
  readonly conversations: Conversations;
  readonly line: ChatSocket;
  private readonly unsent: LocalStore;
  /** How far each thread has been read here, and those of which the server has yet to hear it. */
  private readonly readTo = new Map<string, number>();
  private readonly readUntold = new Set<string>();
  private readonly inTurn = takingTurns();

  constructor(
    private readonly account: ChatParts,
    server: ServerLink,
  ) {
    this.unsent = account.drafts.within('messages');
    this.line = new ChatSocket(server, account.session);
    this.conversations = new Conversations(account.api, this.line.socket);
    this.line.socket
      .on('connect', () => this.catchUp())
      .on('message:new', message => this.receive(message))
      .on('threads:unread', unread => this.state.setState({ unread }))
      .on('threads:changed', () => this.readAgain());
  }

  async load(): Promise<void> {
    const left = await this.unsent.values<OutgoingMessage>();
    this.state.setState({
      outgoing: left
        .sort((a, b) => a.writtenAt - b.writtenAt)
        .map(message => ({ ...message, failure: 'offline' })),
    });
  }

  /** Resolves once the message is safe on the phone. */
  async send(threadId: string, body: string, writtenAt: number): Promise<void> {
    const message = { threadId, body, writtenAt, id: newId() };
    await this.unsent.set({ [message.id]: message });
    this.state.setState(({ outgoing }) => ({ outgoing: [...outgoing, message] }));
    void this.deliver(message);
  }

  deliver({ id, threadId, body }: OutgoingMessage): Promise<void> {
    this.mark(id, undefined);
    return this.inTurn(async () => {
      try {
        const posted = await this.line.emit('message:send', { id, threadId, body });
        if (posted) this.conversations.receive(posted);
        await this.discard(id);
      } catch (error) {
        // The user has left the thread, so there is nowhere to show it.
        if (hasCode(error, 'not_found')) inBackground(this.discard(id));
        else this.mark(id, error instanceof Failure ? error.code : 'unexpected');
      }
    });
  }

  async discard(id: string): Promise<void> {
    await this.unsent.remove([id]);
    this.state.setState(({ outgoing }) => ({
      outgoing: outgoing.filter(message => message.id !== id),
    }));
  }

  markRead(threadId: string, seq: number): void {
    this.editThread(threadId, () => ({ unread: 0 }));
    this.readTo.set(threadId, seq);
    inBackground(this.tellRead(threadId));
  }

  private async tellRead(threadId: string): Promise<void> {
    const seq = this.readTo.get(threadId) ?? 0;
    this.readUntold.add(threadId);
    await this.line.emit('thread:read', { threadId, seq });
    if (seq === this.readTo.get(threadId)) this.readUntold.delete(threadId);
  }

  private mark(id: string, failure: ErrorCode | undefined): void {
    this.state.setState(({ outgoing }) => ({
      outgoing: outgoing.map(message => (message.id === id ? { ...message, failure } : message)),
    }));
  }

  private readAgain(): void {
    this.refreshThreads();
    this.conversations.openIds().forEach(id => void this.conversations.catchUp(id));
  }

  private catchUp(): void {
    this.readAgain();
    this.readUntold.forEach(id => inBackground(this.tellRead(id)));
    for (const message of this.state.getState().outgoing) {
      if (message.failure === 'offline') void this.deliver(message);
    }
  }

  private receive(message: Message): void {
    const seen =
      message.senderId === this.account.id ||
      message.seq <= (this.readTo.get(message.threadId) ?? 0);
    const added = seen ? 0 : 1;
    this.state.setState(({ unread }) => ({ unread: unread + added }));
    this.editThread(message.threadId, ({ unread }) => ({
      unread: unread + added,
      lastMessage: message,
    }));
    this.conversations.receive(message);
  }

  /** Keeps the list current without spending a request on each message. */
  private editThread(id: string, change: (thread: Thread) => Partial<Thread>): void {
    const key = ['GET /threads', {}];
    const held = this.account.queries.getQueryData<Reply<'GET /threads'>>(key);
    if (!held?.items.some(thread => thread.id === id)) return this.refreshThreads();
    this.account.queries.setQueryData(key, {
      schoolGroups: held.schoolGroups,
      items: held.items.map(thread =>
        thread.id === id ? { ...thread, ...change(thread) } : thread,
      ),
    });
  }

  private refreshThreads(): void {
    inBackground(this.account.queries.invalidateQueries({ queryKey: ['GET /threads'] }));
  }
}
