import { printed, splitAt, type Term } from './term';
import type { PhraseName, Voice } from './words';

const figures: Record<string, PhraseName> = { '()': 'line', '[]': 'segment', '[)': 'ray' };
const enclosures: Record<string, PhraseName> = {
  '[]': 'squareBrackets',
  '{}': 'set',
  '||': 'absolute',
  '‖‖': 'norm',
};
const usualFunction = /^[fghFGPEΦ]$/;

function isCalculation(row: Term[]): boolean {
  return /.[+−×]/.test(printed(row));
}

/** Tells `f(x + 1)` and `u(x)` from the product `k(x + 1)`. */
export function isArgument(group: Term, before: Term | undefined): boolean {
  if (group.text !== '()' || !before) return false;
  const [inside = []] = group.parts;
  // In `f(1 − f)`, the letter is a frequency.
  if (
    inside.at(-1)?.kind === 'letter' &&
    inside.at(-1)?.text === before.text &&
    isCalculation(inside)
  )
    return false;
  if (before.kind === 'function' || usualFunction.test(before.text)) return true;
  const isName = ['letter', 'upright', 'text', 'accent'].includes(before.kind);
  return (
    isName &&
    !/[^′″]/.test(printed(before.sup)) &&
    (!isCalculation(inside) || !!splitAt(inside, /;/))
  );
}

function sayBound(bound: Term[], included: boolean, voice: Voice): string {
  if (printed(bound).includes('∞')) return voice.say(bound);
  return voice.phrase(included ? 'included' : 'excluded', bound);
}

/** Says what a pair of brackets means at school, and names them only when they just group. */
export function sayGroup(group: Term, before: Term | undefined, voice: Voice): string {
  const { text: brackets, parts } = group;
  const [inside = []] = parts;
  const bounds = /^[[\]]/.test(brackets) && splitAt(inside, /[;,]/);
  if (bounds) {
    const from = sayBound(bounds[0], brackets.startsWith('['), voice);
    return voice.phrase('interval', from, sayBound(bounds[1], brackets.endsWith(']'), voice));
  }
  if (brackets === '()' && splitAt(inside, /;/)) return voice.phrase('coordinates', inside);
  if (inside.length === 1 && inside[0]?.kind === 'binomial') return voice.say(inside);
  if (isArgument(group, before) && !isCalculation(inside) && !group.sup.length) {
    return voice.say(inside) + (inside.length > 1 ? ',' : '');
  }
  if (brackets === '[]' && inside[0]?.kind === 'upright') {
    return voice.phrase('concentration', inside);
  }
  if (brackets === '||' && inside.some(({ text }) => text === 'z' || text === 'i')) {
    return voice.phrase('modulus', inside);
  }
  const figure = /^[A-Z]{2}$/.test(printed(inside)) && !group.sup.length && figures[brackets];
  return voice.phrase(figure || (enclosures[brackets] ?? 'brackets'), inside);
}
