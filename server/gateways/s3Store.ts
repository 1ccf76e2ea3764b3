import { hash } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { z } from 'zod';
import type { FileStore } from './fileStore';
import { exchange, refusal } from './http';
import { baseUrl, isSetUp, word, type Parsed } from './settings';

export const s3StoreSettings = {
  S3_URL: baseUrl,
  S3_BUCKET: z
    .string()
    .regex(/^[a-z\d][a-z\d.-]{2,62}$/, 'must be 3 to 63 small letters, digits, dots or hyphens')
    .optional(),
  S3_ACCESS_KEY: word,
  S3_SECRET_KEY: z.string().optional(),
  S3_REGION: word,
};

const SERVICE = 'The S3 server';

export function s3Store(settings: Parsed<typeof s3StoreSettings>): FileStore | undefined {
  if (!isSetUp(settings, ['S3_URL', 'S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY']))
    return undefined;
  const bucket = `${settings.S3_URL}/${settings.S3_BUCKET}`;
  const signer = new AwsClient({
    service: 's3',
    region: settings.S3_REGION ?? 'us-east-1',
    accessKeyId: settings.S3_ACCESS_KEY,
    secretAccessKey: settings.S3_SECRET_KEY,
  });

  /** Leaves a file's bytes unread, to be streamed. */
  async function call(key: string, init: RequestInit): Promise<{ reply: Response; code?: string }> {
    return exchange(SERVICE, await signer.sign(`${bucket}/${key}`, init), async reply =>
      reply.ok && init.method === 'GET'
        ? { reply }
        : { reply, code: /<Code>(\w+)<\/Code>/.exec(await reply.text())?.[1] },
    );
  }

  return {
    async put(key, bytes) {
      // With the hash signed, a server can refuse bytes that changed on the way.
      const headers = { 'x-amz-content-sha256': hash('sha256', bytes) };
      const { reply, code } = await call(key, { method: 'PUT', headers, body: bytes });
      if (!reply.ok) throw refusal(SERVICE, reply.status, code);
    },

    async read(key, { start, end }) {
      const headers = { range: `bytes=${start}-${end}` };
      const { reply, code } = await call(key, { method: 'GET', headers });
      if (!reply.ok || !reply.body) throw refusal(SERVICE, reply.status, code);
      const whole = `bytes 0-${Number(reply.headers.get('content-length')) - 1}/`;
      const sent = reply.headers.get('content-range') ?? whole;
      // Node empties a body that nothing is reading once its response is garbage-collected.
      if (sent.startsWith(`bytes ${start}-${end}/`))
        return reply.body.pipeThrough(new TransformStream());
      await reply.body.cancel();
      throw new Error(`${SERVICE} sent another range than the one asked for`);
    },

    async remove(key) {
      const { reply, code } = await call(key, { method: 'DELETE' });
      if (!reply.ok && code !== 'NoSuchKey') throw refusal(SERVICE, reply.status, code);
    },
  };
}
