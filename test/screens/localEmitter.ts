import { EventEmitter } from 'node:events';
import { Failure } from '../../contract/errors';

/** The phone's end of a socket, in memory. What it emits goes to the server's `events`. */
export class LocalEmitter extends EventEmitter {
  connected = false;
  io = {};

  constructor(server, auth) {
    super();
    this.server = server;
    this.auth = auth;
  }

  connect() {
    this.auth(() => {
      this.connected = this.server.reachable;
      if (this.connected) this.emit('connect');
      else this.emit('connect_error', new Error('websocket error'));
    });
    return this;
  }

  disconnect() {
    this.connected = false;
    return this;
  }

  timeout() {
    return this;
  }

  async emitWithAck(event, payload) {
    if (!this.server.reachable) throw new Error('operation has timed out');
    try {
      return (await this.server.events[event](payload)) ?? {};
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      return { error: { code: error.code, message: error.message } };
    }
  }

  /** Sends one of the server's events to the phone. */
  deliver(event, payload) {
    if (this.connected) this.emit(event, payload);
  }
}
