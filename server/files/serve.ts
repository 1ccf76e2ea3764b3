import { buffer } from 'node:stream/consumers';
import parseRange from 'range-parser';
import sharp from 'sharp';
import { Failure } from '../../contract/errors';
import { gatewayFailed, type Context } from '../context';
import type { FileRow } from '../db/schema/files';
import type { ByteRange } from '../gateways/fileStore';
import type { Http } from '../http/request';
import { fileStoreOf } from './storage';

const PORTRAIT = { width: 160, height: 192 };

function readStored(ctx: Context, id: string, range: ByteRange): Promise<ReadableStream> {
  return fileStoreOf(ctx).read(id, range).catch(gatewayFailed(ctx, 'files_unavailable'));
}

/** A picture as a JPEG of a few kB. */
export async function sendPortrait(
  ctx: Context,
  http: Pick<Http, 'body'>,
  { id, mime, sizeBytes }: FileRow,
): Promise<Response> {
  if (!mime.startsWith('image/')) throw new Failure('not_found');
  const whole = await buffer(await readStored(ctx, id, { start: 0, end: sizeBytes - 1 }));
  const small = await sharp(whole)
    .resize(PORTRAIT)
    .flatten({ background: 'white' })
    .jpeg({ quality: 60, mozjpeg: true })
    .toBuffer();
  return http.body(new Uint8Array(small), 200, {
    'content-type': 'image/jpeg',
    'content-length': String(small.length),
  });
}

export async function sendFile(
  ctx: Context,
  http: Pick<Http, 'req' | 'body'>,
  { id, mime, sizeBytes }: FileRow,
): Promise<Response> {
  const ranges = parseRange(sizeBytes, http.req.header('range') ?? '', { combine: true });
  if (ranges === -1) return http.body(null, 416, { 'content-range': `bytes */${sizeBytes}` });
  // HTTP lets a server answer a malformed or multiple range with the whole file.
  const part =
    ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = part ?? { start: 0, end: sizeBytes - 1 };
  const stream = await readStored(ctx, id, { start, end });
  return http.body(stream, part ? 206 : 200, {
    'content-type': mime,
    'content-length': String(end - start + 1),
    'accept-ranges': 'bytes',
    'x-content-type-options': 'nosniff',
    ...(part && { 'content-range': `bytes ${start}-${end}/${sizeBytes}` }),
  });
}
