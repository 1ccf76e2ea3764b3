import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { LRUCache } from 'lru-cache';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND } from '../contract/time';
import { serveSockets } from './chat/sockets';
import type { Context } from './context';
import type { Database } from './db/connect';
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
  /** Stops taking requests, and waits for those under way. */
  stop(): Promise<void>;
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
    getRequestListener(createApp(ctx).fetch),
  );
  live.attach(server);
  serveSockets(ctx);
  await once(server.listen(ctx.settings.PORT, ctx.settings.HOST), 'listening');

  return {
    ctx,
    port: (server.address() as AddressInfo).port,
    async stop() {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      const closed = new Promise(resolve => server.close(resolve));
      // Phones take this for a lost connection, and reconnect to another process.
      live.engine.close();
      await closed;
      await closeLive();
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
