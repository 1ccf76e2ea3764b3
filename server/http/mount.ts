import type { Hono } from 'hono';
import type { Route } from '../../contract/api/route';
import type { Context } from '../context';
import { readForm, readJson } from './bodies';
import { parseInput } from './errors';
import { createGuards } from './guards';
import type { Handlers } from './handlers';
import { sendJson } from './replies';
import type { HttpEnv } from './request';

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
    app.on(method, path, async http => {
      // The phone's own HTTP cache would outlive a sign-out.
      http.header('cache-control', 'no-store');
      const reply = await handle(ctx, {
        http,
        ...(await guards[route.access ?? 'user'](http, route)),
        params: route.params && parseInput(route.params, http.req.param()),
        query: route.query && parseInput(route.query, http.req.query()),
        body: route.body && parseInput(route.body, await readJson(http)),
        form: route.form && parseInput(route.form, await readForm(http)),
      });
      return reply instanceof Response ? reply : sendJson(http, route.reply.parse(reply));
    });
  }
}
