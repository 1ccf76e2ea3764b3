import type { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import type { Histogram } from 'prom-client';
import { Failure, type ErrorCode } from '../contract/errors';
import { transact, type Database } from './db/connect';
import type { Gateways } from './gateways';
import type { Live } from './live';
import type { Settings } from './settings';

/** What every service is given. */
export interface Context extends Database {
  now(): Date;
  settings: Settings;
  gateways: Gateways;
  live: Live;
  log: Logger;
  latency: Histogram<'route' | 'status'>;
  /** Inside a transaction: what to do once it has committed. */
  onCommit?: (() => void)[];
  /** Holds only what can never change, so processes can't disagree. */
  unchanging: LRUCache<string, object>;
}

/** Services called with the inner context commit or fail together. */
export async function inTransaction<T>(
  ctx: Context,
  work: (tx: Context) => Promise<T>,
): Promise<T> {
  if (ctx.onCommit) return work(ctx);
  const onCommit: (() => void)[] = [];
  const result = await transact(ctx.pool, db => work({ ...ctx, db, onCommit }));
  onCommit.forEach(effect => effect());
  return result;
}

/** Nobody may hear of a change that could still be rolled back. */
export function afterCommit(ctx: Context, effect: () => void): void {
  if (ctx.onCommit) ctx.onCommit.push(effect);
  else effect();
}

export function fromNow(ctx: Context, milliseconds: number): Date {
  return new Date(ctx.now().getTime() + milliseconds);
}

/** For `catch`: logs why an outside service failed, and tells the user only that it did. */
export function gatewayFailed(ctx: Context, code: ErrorCode): (err: unknown) => never {
  return err => {
    ctx.log.error({ err, code }, 'A gateway failed');
    throw new Failure(code);
  };
}

export async function remember<T extends object>(
  ctx: Context,
  key: string,
  load: () => Promise<T>,
): Promise<T> {
  const known = ctx.unchanging.get(key) as T | undefined;
  if (known) return known;
  const loaded = await load();
  ctx.unchanging.set(key, loaded);
  return loaded;
}
