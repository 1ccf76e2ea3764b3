import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Http } from './request';

const SMALLEST_WORTH_COMPRESSING = 300;
export const jsonHeaders = { 'content-type': 'application/json', vary: 'accept-encoding' };

export function shortHash(text: string): string {
  return hash('sha1', text, 'base64url').slice(0, 11);
}

export function accepts(http: Http, encoding: 'gzip' | 'br'): boolean {
  return http.req.header('accept-encoding')?.includes(encoding) ?? false;
}

/** Tags the reply, and says whether the caller already holds it. */
export function isUnchanged(http: Http, tag: string): boolean {
  http.header('etag', `W/"${tag}"`);
  return http.req.header('if-none-match')?.includes(`"${tag}"`) ?? false;
}

export function sendBytes(http: Http, bytes: Buffer, headers: Record<string, string>): Response {
  return http.body(bytes as Uint8Array<ArrayBuffer>, 200, headers);
}

export function sendJson(http: Http, reply: unknown): Response {
  const json = JSON.stringify(reply);
  if (http.req.method === 'GET' && isUnchanged(http, shortHash(json))) return http.body(null, 304);
  if (json.length < SMALLEST_WORTH_COMPRESSING || !accepts(http, 'gzip'))
    return http.body(json, 200, jsonHeaders);
  return sendBytes(http, gzipSync(json), { ...jsonHeaders, 'content-encoding': 'gzip' });
}
