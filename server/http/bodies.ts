import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import type { Http } from './request';

const MULTIPART_OVERHEAD = 64 * 1024;

function limitTo(bytes: number, allowance: number = 0): MiddlewareHandler {
  return bodyLimit({
    maxSize: bytes + allowance,
    onError() {
      throw new Failure('body_too_large', { megabytes: bytes / 2 ** 20 });
    },
  });
}

export const limitBody = limitTo(limits.jsonBytes);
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
