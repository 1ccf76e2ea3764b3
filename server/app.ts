import { Hono } from 'hono';
import { routes } from '../contract/api';
import { Failure } from '../contract/errors';
import { createConsole } from './console';
import type { Context } from './context';
import { handlers } from './handlers';
import { asFailure, errorReply, statusOf } from './http/errors';
import { mountRoutes } from './http/mount';
import { openApiDocument } from './http/openapi';
import { sendJson } from './http/replies';
import { logRequests, type HttpEnv } from './http/request';
import { createDeletionPage } from './privacy/deletionPage';

export function createApp(ctx: Context): Hono<HttpEnv> {
  const app = new Hono<HttpEnv>();
  app.use(logRequests(ctx));
  mountRoutes(app, ctx, routes, handlers);
  app.route('/console', createConsole(ctx));
  app.route('/delete-account', createDeletionPage(ctx));

  const document = openApiDocument(routes);
  app.get('/openapi.json', http => sendJson(http, document));

  app.notFound(http => http.json(errorReply(new Failure('not_found')), 404));
  app.onError((error, http) => {
    const failure = asFailure(error, ctx.log.child({ requestId: http.get('requestId') }));
    return http.json(errorReply(failure), statusOf(failure));
  });
  return app;
}
