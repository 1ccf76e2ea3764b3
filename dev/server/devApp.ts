import type { Hono } from 'hono';
import { z } from 'zod';
import { createApp } from '../../server/app';
import type { Context } from '../../server/context';
import { readJson } from '../../server/http/bodies';
import { parseInput } from '../../server/http/errors';
import type { HttpEnv } from '../../server/http/request';
import { grant, grantRequest } from './grant';
import { createDevPage } from './page';
import type { StandIns } from './standIns';

/** The real app, with the routes that let a developer play the outside world. */
export function createDevApp(ctx: Context, standIns: StandIns): Hono<HttpEnv> {
  const app = createApp(ctx);
  app.get('/dev/outbox', http => http.json({ items: standIns.outbox.items }));
  app.post('/dev/grant', async http => {
    await grant(ctx, parseInput(grantRequest, await readJson(http)));
    return http.json({});
  });
  app.get('/dev/store', http => http.json({ mood: standIns.store.mood }));
  app.post('/dev/model', async http => {
    standIns.model.failing = parseInput(
      z.object({ failing: z.boolean() }),
      await readJson(http),
    ).failing;
    return http.json({});
  });
  app.route('/dev', createDevPage(ctx, standIns));
  return app;
}
