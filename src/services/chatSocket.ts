import type { Acknowledgement, Message, PhoneEvents } from '../../contract/api/chat';
import { Failure } from '../../contract/errors';
import { SECOND } from '../../contract/time';
import type { LiveSocket, ServerLink } from './serverLink';
import type { Session } from './session';
import { failureIn } from './transport';

const ACKNOWLEDGEMENT_WAIT = 20 * SECOND;
const RETRY_AFTER_REFUSAL = 3 * SECOND;

/** One user's socket. It comes back after any drop or refusal, with a fresh token if need be. */
export class ChatSocket {
  readonly socket: LiveSocket;
  private retry?: ReturnType<typeof setTimeout>;
  private wanted = false;
  private token?: string;
  private refusedToken?: string;

  constructor(server: ServerLink, session: Session) {
    this.socket = server.createSocket(answer => {
      // A slow renewal must not answer for a later connection, which would hear everything twice.
      const { engine } = this.socket.io;
      session.accessToken(this.refusedToken).then(
        token => {
          if (engine !== this.socket.io.engine) return;
          this.token = token;
          answer({ token });
        },
        () => this.tryLater(),
      );
    });
    this.socket.on('connect_error', error => {
      if (error.message === 'unauthorized') this.refusedToken = this.token;
      // Socket.IO retries a lost network by itself, but not a refusal.
      if (!this.socket.active) this.tryLater();
    });
    this.socket.on('disconnect', reason => {
      if (reason === 'io server disconnect') this.tryLater();
    });
  }

  /** Connects now, rather than at the next retry. */
  connect(): void {
    this.wanted = true;
    if (!this.socket.connected) this.socket.disconnect().connect();
  }

  close(): void {
    this.wanted = false;
    clearTimeout(this.retry);
    this.socket.disconnect();
  }

  async emit<Event extends keyof PhoneEvents>(
    event: Event,
    payload: Parameters<PhoneEvents[Event]>[0],
  ): Promise<Message | undefined> {
    // Socket.IO would hold the event and send it later, behind our back.
    if (!this.socket.connected) throw new Failure('offline');
    const connectionId = this.socket.id;
    const result = (await this.socket
      .timeout(ACKNOWLEDGEMENT_WAIT)
      .emitWithAck(event, payload)
      .catch(() => {
        // A line that died in silence would otherwise pass for open until the next ping is missed.
        if (this.socket.id === connectionId) this.socket.disconnect().connect();
        throw new Failure('offline');
      })) as Acknowledgement;
    if (result.error) throw failureIn(result);
    return result.message;
  }

  private tryLater(): void {
    clearTimeout(this.retry);
    if (this.wanted)
      this.retry = setTimeout(() => this.connect(), RETRY_AFTER_REFUSAL * (0.5 + Math.random()));
  }
}
