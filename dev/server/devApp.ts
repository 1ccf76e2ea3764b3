import type { Hono } from 'hono';
import { createApp } from '../../server/app';
import type { Context } from '../../server/context';
import type { HttpEnv } from '../../server/http/request';
import type { StandIns } from './standIns';

/** The real app, with the routes that let a developer play the outside world. */
export function createDevApp(ctx: Context, standIns: StandIns): Hono<HttpEnv> {
  const app = createApp(ctx);
  app.get('/dev/outbox', http => http.json({ items: standIns.outbox.items }));
  return app;
}
