import { createContext } from 'react';
import type { Maths } from '../../../contract/api/modules';
import { replaceFormulas } from '../../../contract/rules/markup';

// Each lifted piece becomes one private-use character, which Markdown treats as a letter.
const FIRST_MARK = 0xe000;
export const markPattern = /([\ue000-\uf8ff])/;

/** The formulas and blanks taken out of a text, by the mark that stands for each. */
export type Lifted = Record<string, string>;
export const LiftedContext = createContext<Lifted>({});

/** Takes formulas and blanks out before parsing, or `2*3*4` and `___` would turn into emphasis. */
export function lift(markdown: string, maths?: Maths): { text: string; lifted: Lifted } {
  const lifted: Lifted = {};
  let count = 0;
  const mark = (piece: string): string => {
    const character = String.fromCharCode(FIRST_MARK + count++);
    lifted[character] = piece;
    return character;
  };
  const text = replaceFormulas(markdown, formula =>
    maths?.formulas[formula] ? mark(formula) : formula,
  )
    .replace(/_{3,}/g, mark)
    .replace(/(\d)\*(?=\d)/g, '$1\\*');
  return { text, lifted };
}

export function restore(text: string, lifted: Lifted): string {
  return text
    .split(markPattern)
    .map(piece => (markPattern.test(piece) ? (lifted[piece] ?? piece) : piece))
    .join('');
}
