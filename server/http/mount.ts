import type { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { Route } from '../../contract/api/route';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import type { Context } from '../context';
import { parseInput } from './errors';
import { createGuards } from './guards';
import type { Handlers } from './handlers';
import { sendJson } from './replies';
import type { Http, HttpEnv } from './request';

export const limitBody = bodyLimit({
  maxSize: limits.jsonBytes,
  onError() {
    throw new Failure('body_too_large', { megabytes: limits.jsonBytes / 2 ** 20 });
  },
});

function readJson(http: Http): Promise<unknown> {
  return http.req
    .json()
    .catch(() =>
      Promise.reject(new Failure('invalid_request', { reason: 'the body is not JSON' })),
    );
}

export function mountRoutes<Routes extends Record<string, Route>>(
  app: Hono<HttpEnv>,
  ctx: Context,
  routes: Routes,
  handlers: Handlers<Routes>,
): void {
  const guards = createGuards(ctx);
  for (const [name, route] of Object.entries(routes)) {
    const [method = '', path = ''] = name.split(' ');
    const handle = handlers[name] as (ctx: Context, call: object) => Promise<unknown>;
    if (route.body) app.on(method, path, limitBody);
    app.on(method, path, async http => {
      // The phone's own HTTP cache would outlive a sign-out.
      http.header('cache-control', 'no-store');
      const reply = await handle(ctx, {
        http,
        ...(await guards[route.access ?? 'user'](http)),
        params: route.params && parseInput(route.params, http.req.param()),
        query: route.query && parseInput(route.query, http.req.query()),
        body: route.body && parseInput(route.body, await readJson(http)),
      });
      return reply instanceof Response ? reply : sendJson(http, route.reply.parse(reply));
    });
  }
}
