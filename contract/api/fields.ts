import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { limits } from '../limits';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const unstorable = /[\0\p{Surrogate}]/u;

/** Text as typed, possibly empty. A message that is an error code becomes the reply's code. */
export function optionalText(max: number, tooLong?: ErrorCode): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .max(max, tooLong)
    .refine(value => !unstorable.test(value), 'Contains a character that is not text');
}

export function text(
  max: number,
  codes: { empty?: ErrorCode; tooLong?: ErrorCode } = {},
): z.ZodString {
  return optionalText(max, codes.tooLong).min(1, codes.empty);
}

/** A name or title: one line, with single spaces. */
export function line(...rules: Parameters<typeof text>): z.ZodString {
  return text(...rules).overwrite(value => value.replace(/\s+/g, ' '));
}

export const uuid = z.guid().toLowerCase();
/** Content is named by its files: `maths-3e`, or `maths-3e.racines-carrees` for a part of it. */
export const contentId = z.string().regex(/^[a-z0-9.-]{1,160}$/);
export const countryCode = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);
export const grade = z.int().min(1).max(12);
export const searchText = optionalText(limits.searchLength);

/** A `Date` on the server, an ISO string on the wire. */
export const instant = z
  .date()
  .transform(date => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));
/** Milliseconds since 1970 by the phone's own clock, which may be wrong. */
export const phoneTime = z.int().min(0).max(1e14);

/** Made by the caller, so that a request sent twice is carried out once. */
export const requestId = z.string().regex(/^[\w.:-]{1,80}$/);
export const errorCode = z.string() as z.ZodType<ErrorCode, ErrorCode>;
export const serial = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
export const numberedPages = z.object({ cursor: serial.optional() });
export const byUuid = z.object({ id: uuid });
export const byContentId = z.object({ id: contentId });
/** The reply of a route that has nothing to say: `{}`. */
export const nothing = z.object({}).default({}) as z.ZodType<object, object | void>;
export const bytes = z.string().meta({ format: 'binary' });

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}
