import { fileTypeFromBuffer } from 'file-type';
import { unescape } from 'node:querystring';
import sharp from 'sharp';
import { Failure, type ErrorCode } from '../../contract/errors';
import { limits } from '../../contract/limits';

const LONGEST_SIDE = 2000;
const MOST_PIXELS = 110_000_000;

/** React Native percent-encodes the names of the files that it sends. */
export function nameOf(file: File): string {
  return unescape(file.name);
}

/** Judges an upload by its bytes. A picture is drawn again, which drops its location and other metadata. */
export async function inspectUpload(file: File): Promise<{ bytes: Buffer; mime: string }> {
  const refusal = (code: ErrorCode): Failure => new Failure(code, { name: nameOf(file) });
  if (file.size === 0) throw refusal('file_empty');
  if (file.size > limits.uploadBytes) throw refusal('file_too_large');

  const bytes = Buffer.from(await file.arrayBuffer());
  const mime = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime;
  if (mime === 'application/pdf' && bytes.includes('%%EOF')) return { bytes, mime };
  if (mime !== 'image/jpeg' && mime !== 'image/png') throw refusal('file_type_unsupported');

  const redrawn = await sharp(bytes, { limitInputPixels: MOST_PIXELS, failOn: 'truncated' })
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer()
    .catch(() => Promise.reject(refusal('file_type_unsupported')));
  return { bytes: redrawn, mime };
}
