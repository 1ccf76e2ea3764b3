import { createHmac, randomInt } from 'node:crypto';
import type { Context } from './context';

/** A hash that can't be reversed by trying every input, without the server's secret. */
export function keyedHash(ctx: Context, purpose: string, value: string): string {
  return createHmac('sha256', ctx.settings.SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}

// No 0, O, 1, I or L: people read these codes aloud and copy them by hand.
const readableCharacters = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function randomCode(length: number, characters: string = readableCharacters): string {
  return Array.from({ length }, () => characters[randomInt(characters.length)]).join('');
}
