import parseRange from 'range-parser';
import { gatewayFailed, type Context } from '../context';
import type { FileRow } from '../db/schema/files';
import type { Http } from '../http/request';
import { fileStoreOf } from './storage';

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
  const stream = await fileStoreOf(ctx)
    .read(id, { start, end })
    .catch(gatewayFailed(ctx, 'files_unavailable'));
  return http.body(stream, part ? 206 : 200, {
    'content-type': mime,
    'content-length': String(end - start + 1),
    'accept-ranges': 'bytes',
    'x-content-type-options': 'nosniff',
    ...(part && { 'content-range': `bytes ${start}-${end}/${sizeBytes}` }),
  });
}
