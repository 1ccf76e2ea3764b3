import type { Language } from '../../../contract/schooling';
import { toMathml } from './mathjax';
import { isArgument, sayGroup } from './sayGroup';
import { sayScripts, sayUnit } from './sayScripts';
import { isShort, printed, type Term } from './term';
import { termsOf } from './terms';
import { fillPhrase, nameOf, type Voice } from './words';

const contractions: Record<string, string> = {
  'de angle': 'de l’angle',
  'de le': 'du',
  'à le': 'au',
  'de vecteur': 'du vecteur',
  'de concentration': 'de la concentration',
};

function sayAccent([base = [], ...marks]: Term[][], voice: Voice): string {
  const mark = printed(marks.flat());
  if (mark === '→') return voice.phrase('vector', base);
  if (/^[¯―‾]$/.test(mark)) return voice.phrase('bar', base);
  if (mark === '^') return voice.phrase(/[A-W]/.test(printed(base)) ? 'angle' : 'hat', base);
  const labels = marks.filter(label => !/^[⏞⏟_]$/.test(printed(label)));
  return [base, ...labels].map(voice.say).join(', ');
}

function sayBase(term: Term, before: Term | undefined, voice: Voice): string {
  const { kind, text, parts } = term;
  const [first = [], second = []] = parts;
  switch (kind) {
    case 'number':
      return text.replace(/[.,]/, ` ${voice.phrase('point')} `);
    case 'text':
      return text;
    case 'upright':
      return [...text].map(letter => nameOf(letter, voice.language)).join(' ');
    case 'fraction':
      if (!parts.every(isShort)) return voice.phrase('longFraction', ...parts);
      return voice.phrase(parts.map(printed).join('/') === '1/2' ? 'half' : 'fraction', ...parts);
    case 'root': {
      const name = !second.length ? 'squareRoot' : printed(second) === '3' ? 'cubeRoot' : 'root';
      return voice.phrase(name, ...parts) + (isShort(first) ? '' : voice.phrase('endRoot'));
    }
    case 'binomial':
    case 'nuclide':
      return voice.phrase(kind, ...parts);
    case 'rows':
      return parts.map(voice.say).join(' ; ');
    case 'accent':
      return sayAccent(parts, voice);
    case 'group':
      return sayGroup(term, before, voice);
    default:
      return nameOf(text, voice.language);
  }
}

/** The word that print leaves out between two terms, as in `f(x)` and `2(x + 1)`. */
function sayLink(before: Term | undefined, term: Term, voice: Voice): string {
  if (!before || term.kind === 'sign') return '';
  if (before.kind === 'function' || isArgument(term, before)) return voice.phrase('of');
  const kinds = [before.kind, term.kind];
  if (kinds.some(kind => ['sign', 'text', 'upright'].includes(kind))) return '';
  const isMixedNumber =
    before.kind === 'number' &&
    term.kind === 'fraction' &&
    /^\d+$/.test(printed(term.parts.flat()));
  if (isMixedNumber) return voice.phrase('and');
  const runsOn = before.kind === 'root' || /[^′″]/.test(printed(before.sup));
  const isProduct = runsOn || kinds.includes('group') || kinds.includes('fraction');
  return isProduct && term.text !== 'd' ? voice.phrase('times') : '';
}

function sayRow(row: Term[], voice: Voice): string {
  const spoken = row.flatMap((term, index) => {
    const before = row[index - 1];
    if (term.kind === 'unit' || term.kind === 'perUnit') return sayUnit(term, before, voice);
    const [radical] = term.text === '()' && before?.kind === 'upright' ? term.parts : [];
    if (radical && term.sub.length) {
      return [voice.say(radical), voice.say(term.sub), voice.phrase('times')];
    }
    if (term.text === '⋅' && printed(before?.parts[1] ?? []) === '→') return voice.phrase('dot');
    return [sayLink(before, term, voice), sayBase(term, before, voice), sayScripts(term, voice)];
  });
  return spoken.join(' ');
}

/** Reads a formula as a teacher would, where general readers name the layout ("flèche droite"). */
export async function speakFormula(formula: string, language: Language): Promise<string> {
  const voice: Voice = {
    language,
    say: row => sayRow(row, voice),
    phrase(name, ...parts) {
      const spoken = parts.map(part => (typeof part === 'string' ? part : voice.say(part)));
      return fillPhrase(name, language, spoken);
    },
  };
  return voice
    .say(termsOf(await toMathml(formula)))
    .replace(/[\s,]+/g, gap => (gap.includes(',') ? ', ' : ' '))
    .replace(/^[ ,]+|[ ,]+$|,(?= ;)|(?<=[;:]),/g, '')
    .replace(/(?<= )(de|à) \p{L}+/gu, words => contractions[words] ?? words);
}
