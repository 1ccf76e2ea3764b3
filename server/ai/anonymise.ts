import { fold } from '../../contract/rules/text';
import type { UserRow } from '../db/schema/accounts';

const HIDDEN = '…';

const word = /[\p{L}\p{M}]+/gu;
const particles = new Set(['de', 'du', 'la', 'le', 'des']);
const address = /[^\s@]{0,64}@[^\s@]+|[^\s@]{1,64} ?@ [^\s@.]+\.\S+/g;
const longNumber = /\(?\+?\d(?:[\s.()\p{Pd}]{0,3}\d){7,}|\d{2,3}(?:\/\d{2,3}){3,}/gu;

// Long numbers without which a question would lose its sense.
const dateOrYears = /^(?:\d\d[.-]\d\d[.-]|(?:1\d|20)\d\d ?\p{Pd} ?)(?:1\d|20)\d\d$/u;
const roundSum = /^\d{1,3}(?:[\s.]?\d{3})+[\s.]?000\s?(?:f|f?cfa|francs|gnf|cdf|fc|fg)\b/i;

const spelling = (typed: string): string => fold(typed) || typed.toLowerCase();

/** Each word of a name, and any two run together, as in "Nguessan" or "AwaTraore". */
function spellingsOf(name: string): Set<string> {
  const parts = (name.match(word) ?? []).map(spelling);
  const pairs = parts.flatMap(first => parts.map(second => first + second));
  return new Set([
    ...parts.filter(part => part.length > 1 && !particles.has(part)),
    ...pairs.filter(pair => pair.length > 3),
  ]);
}

/** The model never gets the user's name or a contact, even one that they typed. */
export function anonymise(typed: string, { name }: UserRow): string {
  const names = spellingsOf(name);
  return typed
    .replace(address, HIDDEN)
    .replace(longNumber, (number, at: number, text: string) =>
      dateOrYears.test(number) || roundSum.test(text.slice(at)) ? number : HIDDEN,
    )
    .replace(word, found => (names.has(spelling(found)) ? HIDDEN : found));
}
