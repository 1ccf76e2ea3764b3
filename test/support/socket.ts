import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

const opened = new Set();

/** A bare socket that keeps all that it hears, and never reconnects. */
export class TestSocket {
  events = [];

  /** For a user's client or a member of staff. It rejects with the code of a refusal. */
  static open({ accessToken: token, cookie, url: ownUrl }, url = ownUrl) {
    const line = new TestSocket();
    line.socket = io(url, {
      auth: { token },
      extraHeaders: cookie ? { cookie } : {},
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    }).onAny((name, payload) => line.events.push({ name, payload }));
    opened.add(line.socket);
    return new Promise((resolve, reject) =>
      line.socket.on('connect', () => resolve(line)).on('connect_error', reject),
    );
  }

  static closeAll() {
    opened.forEach(socket => socket.disconnect());
    opened.clear();
  }

  heard(event) {
    return this.events.filter(({ name }) => name === event).map(({ payload }) => payload);
  }

  get bodies() {
    return this.heard('message:new').map(({ body }) => body);
  }

  get unread() {
    return this.heard('threads:unread').at(-1);
  }

  /** Gives `{ message }`, or `{ code }` for a refusal. */
  async emit(event, ...payload) {
    const { error, message } = await this.socket.emitWithAck(event, ...payload);
    return { code: error?.code, message };
  }

  send(threadId, body, id = randomUUID()) {
    return this.emit('message:send', { threadId, id, body });
  }

  report({ threadId, id }, reason = 'harassment') {
    return this.emit('message:report', { threadId, id, reason });
  }
}
