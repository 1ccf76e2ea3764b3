import { isShort, printed, splitAt, type Term } from './term';
import { unitName, type Voice } from './words';

function agree(name: string, quantity: Term | undefined, { language }: Voice): string {
  const isPlain = quantity?.kind === 'number' && !/\d/.test(printed(quantity.sup));
  const value = isPlain ? Number(quantity.text.replace(',', '.')) : Infinity;
  return name.replaceAll('(s)', new Intl.PluralRules(language).select(value) === 'one' ? '' : 's');
}

export function sayUnit(unit: Term, quantity: Term | undefined, voice: Voice): string {
  const power = printed(unit.sup).replace('−', '');
  let name = unitName(unit.text, voice.language);
  if (power === '2') name = voice.phrase('squareUnit', name);
  else if (power === '3') name = voice.phrase('cubicUnit', name);
  else if (power && power !== '1') name += ` ${voice.phrase('power', power)}`;
  if (unit.kind === 'perUnit') return voice.phrase('per', name.replaceAll('(s)', ''));
  return agree(name, quantity, voice);
}

function sayIndex({ sub }: Term, voice: Voice): string {
  const limit = splitAt(sub, /[→⟶]/);
  if (limit) return voice.phrase('tending', ...limit);
  if (/^\d*$/.test(printed(sub))) return voice.say(sub);
  return voice.phrase('index', sub) + (isShort(sub) ? '' : voice.phrase('endIndex'));
}

function sayPower({ sup }: Term, voice: Voice): string {
  const power = printed(sup);
  // Primes, stars and the charges of ions are no powers.
  if (!power || /[′″∗+−]$/.test(power)) return voice.say(sup);
  if (!isShort(sup)) return voice.phrase('power', sup) + voice.phrase('endPower');
  return voice.phrase(power === '2' ? 'squared' : power === '3' ? 'cubed' : 'power', sup);
}

export function sayScripts(base: Term, voice: Voice): string {
  const { kind, text, sub, sup } = base;
  if (sub.length && sup.length) {
    if (kind === 'function' || text === '[]') return voice.phrase('range', sub, sup);
    const isCount = kind === 'letter' && /^[AC]$/.test(text);
    if (isCount) return `${voice.say(sub)}, ${voice.say(sup)}`;
  }
  return `${sayIndex(base, voice)} ${sayPower(base, voice)}`;
}
