import { timeZoneOf } from '../contract/countries';
import type { Context } from './context';

const formats = new Map<string, Intl.DateTimeFormat>();

/** Today in a country, by the server's clock, as `YYYY-MM-DD`. */
export function localDay(ctx: Context, country: string | null): string {
  const timeZone = timeZoneOf(country);
  // Sweden writes dates as ISO does.
  const format = formats.get(timeZone) ?? new Intl.DateTimeFormat('sv', { timeZone });
  formats.set(timeZone, format);
  return format.format(ctx.now());
}
