import type { HttpBindings } from '@hono/node-server';
import type { Context as HonoContext, MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import { randomUUID } from 'node:crypto';
import { REQUEST_ID_HEADER } from '../../contract/errors';
import { SECOND } from '../../contract/time';
import type { Context } from '../context';

export interface HttpEnv {
  Bindings: HttpBindings;
  Variables: { requestId: string };
}
export type Http = HonoContext<HttpEnv>;

/** Logs the route's pattern alone, since addresses and bodies hold secrets. */
export function logRequests(ctx: Context): MiddlewareHandler<HttpEnv> {
  return async (http, next) => {
    const startedAt = performance.now();
    const requestId = randomUUID().slice(-12);
    http.set('requestId', requestId);
    http.header(REQUEST_ID_HEADER, requestId);
    await next();
    const ms = performance.now() - startedAt;
    const [route, status] = [`${http.req.method} ${routePath(http)}`, http.res.status];
    ctx.latency.observe({ route, status }, ms / SECOND);
    ctx.log.info({ requestId, status, ms: Math.round(ms) }, route);
  };
}

/** Each trusted proxy appends one address; whatever stands before those may be forged. */
export function callerAddress(ctx: Context, http: Pick<Http, 'req' | 'env'>): string {
  const forwarded = http.req.header('x-forwarded-for')?.split(',') ?? [];
  const peer = http.env.incoming.socket.remoteAddress ?? '';
  return [...forwarded, peer].at(-1 - ctx.settings.TRUSTED_PROXIES)?.trim() ?? peer;
}
