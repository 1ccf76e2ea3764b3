import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import type { Http } from './request';

const MULTIPART_OVERHEAD = 64 * 1024;

function limitTo(bytes: number, allowance: number = 0): MiddlewareHandler {
  const limit = bodyLimit({
    maxSize: bytes + allowance,
    onError() {
      throw new Failure('body_too_large', { megabytes: bytes / 2 ** 20 });
    },
  });
  // Node holds a body to its declared length, and `limit` would build a whole web Request to learn that.
  return (http, next) =>
    Number(http.req.header('content-length')) <= bytes ? next() : limit(http, next);
}

const limitBody = limitTo(limits.jsonBytes);
const limitUpload = limitTo(limits.uploadBytes, MULTIPART_OVERHEAD);

async function readBody(
  http: Http,
  limit: MiddlewareHandler,
  format: string,
  read: () => Promise<unknown>,
): Promise<unknown> {
  try {
    await limit(http, async () => undefined);
    return await read();
  } catch (error) {
    throw error instanceof Failure
      ? error
      : new Failure('invalid_request', { reason: `the body is not ${format}` });
  }
}

export function readJson(http: Http): Promise<unknown> {
  return readBody(http, limitBody, 'JSON', () => http.req.json());
}

export function readForm(http: Http): Promise<unknown> {
  return readBody(http, limitUpload, 'a whole form', () => http.req.parseBody());
}

/** Reads a web page's form ahead of its handler, for which `parseBody` then can't fail. */
export const readPageForm: MiddlewareHandler = async (http, next) => {
  await readBody(http, limitBody, 'a whole form', () => http.req.parseBody());
  await next();
};

/** After an early refusal, lets the caller finish sending, so that it hears why and can ask again. */
export function discardUnreadBody(request: IncomingMessage, reply: ServerResponse): void {
  reply.once('finish', () => request.removeAllListeners('data').resume());
}
