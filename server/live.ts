import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { PhoneEvents, ServerEvents } from '../contract/api/chat';
import { limits } from '../contract/limits';
import { SECOND } from '../contract/time';
import { createPool } from './db/connect';
import type { StaffRow } from './db/schema/staff';

export type Live = Server<PhoneEvents, ServerEvents>;

/**
 * Each socket sits in the room of its sign-in, and a thread's audience is read from the database
 * for each message. So whoever was removed or signed out hears nothing more, on any process.
 */
export function staffRoom({ id, generation }: Pick<StaffRow, 'id' | 'generation'>): string {
  return `${id}/${generation}`;
}

export async function openLive(
  databaseUrl: string,
  log: Logger,
): Promise<{ live: Live; close(): Promise<void> }> {
  const pool = createPool(databaseUrl, log, 4);
  // The adapter never gives back a listening connection that was cut, which would drain the pool.
  const lent = new WeakSet<pg.PoolClient>();
  pool.on('acquire', client => lent.add(client));
  pool.on('release', (_, client) => lent.delete(client));
  let eventsLost = false;
  pool.on('connect', client => {
    client.once('error', () => {
      eventsLost ||= lent.has(client);
      setImmediate(() => lent.has(client) && client.release(true));
    });
    // The adapter's own heartbeat shows within seconds that fan-out works again.
    client.on('notification', () => {
      if (eventsLost) live.emit('threads:changed');
      eventsLost = false;
    });
  });
  await pool.query('select');

  const live: Live = new Server({
    adapter: createAdapter(pool, {
      errorHandler(err) {
        eventsLost = true;
        log.warn({ err }, 'Chat fan-out failed');
      },
    }),
    // Without polling, no request needs to reach the same process twice.
    transports: ['websocket'],
    // Each ping wakes the phone's radio and spends its data.
    pingInterval: 55 * SECOND,
    maxHttpBufferSize: limits.jsonBytes,
  });
  return { live, close: () => live.close().then(() => pool.end()) };
}
