import axios, { type AxiosInstance } from 'axios';
import { io, type Socket } from 'socket.io-client';
import type { ServerEvents } from '../../contract/api/chat';
import { SECOND } from '../../contract/time';

export type LiveSocket = Socket<
  ServerEvents,
  Record<string, (payload: unknown, acknowledge: (result: unknown) => void) => void>
>;

/** How the app reaches its server. An entry point hands it in. */
export interface ServerLink {
  url: string;
  http: AxiosInstance;
  /** Gives a socket that is not yet connected. `auth` is asked anew for each connection. */
  createSocket(auth: (answer: (credentials: { token: string }) => void) => void): LiveSocket;
}

export function linkTo(address: string): ServerLink {
  const url = address.replace(/\/+$/, '');
  const path = url.replace(/^\w+:\/\/[^/]+/, '');
  return {
    url,
    http: axios.create({ baseURL: url }),
    createSocket: auth =>
      io(url.slice(0, url.length - path.length), {
        auth,
        path: `${path}/socket.io`,
        transports: ['websocket'],
        autoConnect: false,
        forceNew: true,
        reconnectionDelayMax: 30 * SECOND,
      }),
  };
}
