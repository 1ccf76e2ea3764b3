import { and, eq } from 'drizzle-orm';
import { gunzipSync } from 'node:zlib';
import type { moduleRoutes } from '../../contract/api/modules';
import { one } from '../db/rows';
import { media } from '../db/schema/modules';
import type { Handlers } from '../http/handlers';
import { accepts, isUnchanged, jsonHeaders, sendBytes } from '../http/replies';
import { openVersion } from './access';
import { listingOf, listModules, readModule } from './catalogue';
import { publishedPack } from './published';

export const moduleHandlers: Handlers<typeof moduleRoutes> = {
  'GET /modules': (ctx, { query }) => listModules(ctx, query),

  async 'GET /modules/:id'(ctx, { params }) {
    const row = await readModule(ctx, params.id);
    return { module: listingOf(row), ...row.outline };
  },

  async 'GET /modules/:id/pack'(ctx, { user, params, http }) {
    const version = await openVersion(ctx, user.id, params.id);
    if (isUnchanged(http, `v${version}`)) return http.body(null, 304);
    const { brotli, gzip } = await publishedPack(ctx, params.id, version);
    if (accepts(http, 'br'))
      return sendBytes(http, brotli, { ...jsonHeaders, 'content-encoding': 'br' });
    if (accepts(http, 'gzip'))
      return sendBytes(http, gzip, { ...jsonHeaders, 'content-encoding': 'gzip' });
    return sendBytes(http, gunzipSync(gzip), jsonHeaders);
  },

  async 'GET /modules/:id/media/:key'(ctx, { user, params, http }) {
    await openVersion(ctx, user.id, params.id);
    const { bytes, mime } = await ctx.db
      .select()
      .from(media)
      .where(and(eq(media.moduleId, params.id), eq(media.key, params.key)))
      .then(one);
    return sendBytes(http, bytes, { 'content-type': mime });
  },
};
