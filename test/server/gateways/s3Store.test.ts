import { createHmac, hash, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { s3Store, s3StoreSettings } from '../../../server/gateways/s3Store';
import { collectGarbage, parsed, serve } from './support';

const SECRET = 'a/secret+key';
const key = randomUUID();
const bytes = Buffer.from(Array.from({ length: 1000 }, (_, index) => index % 251));
const whole = { start: 0, end: 999 };

const s3Error = (status, code) =>
  new Response(`<Error><Code>${code}</Code><AWSAccessKeyId>access</AWSAccessKeyId></Error>`, {
    status,
  });

/** Signature Version 4, worked out apart from the library that the client signs with. */
function isSigned(request) {
  const [, names, signature] = /SignedHeaders=(.+), Signature=(.+)/.exec(
    request.header('authorization'),
  );
  const date = request.header('x-amz-date');
  const scope = [date.slice(0, 8), 'us-east-1', 's3', 'aws4_request'];
  const headers = names.split(';').map(name => `${name}:${request.header(name)}\n`);
  const canonical = [
    request.method,
    request.path,
    '',
    headers.join(''),
    names,
    request.header('x-amz-content-sha256'),
  ];
  const text = ['AWS4-HMAC-SHA256', date, scope.join('/'), hash('sha256', canonical.join('\n'))];
  const sign = (secret, part) => createHmac('sha256', secret).update(part).digest();
  return [...scope, text.join('\n')].reduce(sign, `AWS4${SECRET}`).toString('hex') === signature;
}

async function setUp(settings) {
  const objects = new Map();
  const api = new Hono()
    .use(async (c, next) => (isSigned(c.req) ? next() : s3Error(403, 'SignatureDoesNotMatch')))
    .put('/files/:key', async c => {
      const body = Buffer.from(await c.req.arrayBuffer());
      if (!c.req.header('content-length')) return s3Error(411, 'MissingContentLength');
      if (hash('sha256', body) !== c.req.header('x-amz-content-sha256'))
        return s3Error(400, 'XAmzContentSHA256Mismatch');
      objects.set(c.req.path, body);
      return c.body(null, 200);
    })
    .get(c => {
      const object = objects.get(c.req.path);
      if (!object) return s3Error(404, 'NoSuchKey');
      const [start, end] = c.req.header('range').match(/\d+/g).map(Number);
      const part = object.subarray(start, end + 1);
      const range = `bytes ${start}-${start + part.length - 1}/${object.length}`;
      return c.body(part, 206, { 'content-range': range });
    })
    .delete(c => {
      objects.delete(c.req.path);
      return c.body(null, 204);
    })
    .notFound(() => s3Error(404, 'NoSuchBucket'));
  const s3 = await serve(api);
  const given = {
    S3_URL: s3.url,
    S3_BUCKET: 'files',
    S3_ACCESS_KEY: 'access',
    S3_SECRET_KEY: SECRET,
  };
  return { s3, store: s3Store(parsed(s3StoreSettings, { ...given, ...settings })) };
}

test('Any range of a stored file comes back exactly', async () => {
  const { store } = await setUp();
  await store.put(key, bytes);
  const comesBack = async (one, other) => {
    const [start, end] = [Math.min(one, other), Math.max(one, other)];
    expect(await buffer(await store.read(key, { start, end }))).toEqual(
      bytes.subarray(start, end + 1),
    );
  };
  await fc.assert(fc.asyncProperty(fc.nat(999), fc.nat(999), comesBack), {
    numRuns: 25,
    examples: [[0, 999]],
  });
});

test('A stream that waits to be read survives garbage collection', async () => {
  const { store } = await setUp();
  await store.put(key, bytes);
  const stream = await store.read(key, whole);
  await collectGarbage();
  expect(await buffer(stream)).toEqual(bytes);
});

test('A removed file is gone, and removing it again is harmless', async () => {
  const { s3, store } = await setUp();
  await store.put(key, bytes);
  await store.remove(key);
  await store.remove(key);
  await expect(store.read(key, whole)).rejects.toThrow('404 NoSuchKey');
  s3.intercept = () => s3Error(404, 'NoSuchKey');
  await expect(store.remove(key)).resolves.toBeUndefined();
});

test('Other bytes than those asked for are never passed on', async () => {
  const { s3, store } = await setUp();
  await store.put(key, bytes.subarray(0, 500));
  await expect(store.read(key, whole)).rejects.toThrow('another range');
  s3.intercept = () => new Response(bytes, { headers: { 'content-length': '1000' } });
  await expect(store.read(key, { start: 5, end: 9 })).rejects.toThrow('another range');
  expect(await buffer(await store.read(key, whole))).toEqual(bytes);
});

test.each([
  [{ S3_SECRET_KEY: 'wrong' }, /^The S3 server answered 403 SignatureDoesNotMatch$/],
  [{ S3_BUCKET: 'other' }, /^The S3 server answered 404 NoSuchBucket$/],
])('With %j every call fails, quoting no key', async (settings, message) => {
  const { store } = await setUp(settings);
  await expect(store.put(key, bytes)).rejects.toThrow(message);
  await expect(store.read(key, whole)).rejects.toThrow(message);
  await expect(store.remove(key)).rejects.toThrow(message);
});
