import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { LRUCache } from 'lru-cache';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server as Listener, type AddressInfo } from 'node:net';
import { SECOND } from '../contract/time';
import { serveSockets } from './chat/sockets';
import type { Context } from './context';
import type { Database } from './db/connect';
import { discardUnreadBody } from './http/bodies';
import type { HttpEnv } from './http/request';
import { openLive } from './live';
import { createLatency } from './metrics';

export interface ServerParts extends Pick<Context, 'settings' | 'gateways' | 'now' | 'log'> {
  database: Database;
  createApp(ctx: Context): Hono<HttpEnv>;
}

export interface RunningServer {
  ctx: Context;
  port: number;
  /** Stops taking connections, and waits for requests under way. Idle ones get `lingerMs` more. */
  stop(lingerMs?: number): Promise<void>;
}

const GRACE_MS = 25 * SECOND;

export async function startServer({
  database,
  createApp,
  ...parts
}: ServerParts): Promise<RunningServer> {
  const { live, close: closeLive } = await openLive(parts.settings.DATABASE_URL, parts.log);
  const ctx: Context = {
    ...parts,
    live,
    db: database.db,
    pool: database.pool,
    latency: createLatency(),
    unchanging: new LRUCache({ max: 2000 }),
  };
  // A new connection costs seconds on 2G, so idle ones are kept for longer than proxies keep theirs.
  const server = createServer(
    { keepAliveTimeout: 130 * SECOND },
    // The adapter's own clean-up cuts a connection that its reply has just promised to keep.
    getRequestListener(createApp(ctx).fetch, { autoCleanupIncoming: false }),
  ).on('request', discardUnreadBody);
  live.attach(server);
  serveSockets(ctx);
  await once(server.listen(ctx.settings.PORT, ctx.settings.HOST), 'listening');

  return {
    ctx,
    port: (server.address() as AddressInfo).port,
    async stop(lingerMs = 50) {
      server.prependListener('request', (_, reply) => reply.setHeader('connection', 'close'));
      const sweep = setInterval(() => server.closeIdleConnections(), lingerMs);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      // HTTP's own `close` cuts idle connections at once, just as a proxy may be sending on one.
      const closed = new Promise(resolve => Listener.prototype.close.call(server, resolve));
      // Phones take this for a lost connection, and reconnect to another process.
      live.engine.close();
      await closed;
      await closeLive();
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
