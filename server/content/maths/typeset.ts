import type { Maths } from '../../../contract/api/modules';
import type { Language } from '../../../contract/schooling';
import { drawFormula } from './draw';
import { speakFormula } from './speak';

export async function typeset(formulas: string[], language: Language): Promise<Maths> {
  const maths: Maths = { glyphs: [], formulas: {} };
  function glyphOf(path: string): number {
    if (!maths.glyphs.includes(path)) maths.glyphs.push(path);
    return maths.glyphs.indexOf(path);
  }

  for (const formula of formulas) {
    const { size, marks, bars } = await drawFormula(formula);
    maths.formulas[formula] = {
      size,
      marks: marks.map(({ path, placement }) => [glyphOf(path), ...placement]),
      bars: bars.length ? bars : undefined,
      speech: await speakFormula(formula, language),
    };
  }
  return maths;
}
