import { findFormulas } from '../../contract/rules/markup';
import { drawFormula } from './maths/draw';
import { FormulaError } from './maths/mathjax';
import { problemAt, type Passage, type Problem } from './problems';

/** The room inside a box or an option on a phone 360 points wide, in hundredths of an em. */
const LINE_WIDTH = 1600;
const SMALLEST_DISPLAY_SCALE = 0.75;

async function faultOf(formula: string): Promise<string | undefined> {
  if (/^\$\s|\s\$$/.test(formula)) return 'Stray "$", or a space just inside the dollar signs';
  if (/(?<!\\)%/.test(formula)) return 'Bad TeX ("%" hides the rest of the line: write \\%)';
  const displayed = formula.startsWith('$$');
  try {
    const [width] = (await drawFormula(formula)).size;
    const excess = (width * (displayed ? SMALLEST_DISPLAY_SCALE : 1)) / LINE_WIDTH - 1;
    const advice = displayed ? 'break it with "aligned"' : 'split it or display it';
    if (excess > 0) return `Too wide for a phone by ${Math.ceil(excess * 100)}%, so ${advice}`;
  } catch (error) {
    if (!(error instanceof FormulaError)) throw error;
    return `Bad TeX (${error.message})`;
  }
}

export async function checkFormulas(passage: Passage): Promise<Problem[]> {
  const problems: Problem[] = [];
  let end = 0;
  for (const formula of findFormulas(passage.text)) {
    const start = passage.text.indexOf(formula, end);
    end = start + formula.length;
    const fault = await faultOf(formula);
    if (!fault) continue;
    const row = passage.text.slice(0, start).split('\n').length - 1;
    problems.push(problemAt(passage, `${fault}: ${formula.replace(/\s+/g, ' ')}`, row));
  }
  return problems;
}
