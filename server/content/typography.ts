import { findFormulas, replaceFormulas } from '../../contract/rules/markup';

const FORMULA = '\uE000';
const CODE = '\uE001';
const code = /```[^]*?```|`[^`]+`/g;
const openingQuote = /(?<=^|[\s(])'(?=\S(?:[^'\n]*\S)?'(?!\p{L}))/gmu;
const unbreakableSpaces = [
  / (?=[?;%»]|!(?!\[)|:(?![-:]))/g,
  /(?<=«) /g,
  /(?<=\d) (?=\d{3}(?!\d))/g,
];
/** Markdown needs ordinary spaces in indents and after the marks of lists and headings. */
const afterLineMarks = /^((?: |[-*+] |\d+[.)] |#+ )*)(.*)$/gm;

function setProse(prose: string): string {
  return unbreakableSpaces
    .reduce((text, space) => text.replace(space, '\u00A0'), prose)
    .replace(openingQuote, '‘')
    .replaceAll("'", '’');
}

/** Curls apostrophes and makes typed spaces unbreakable where French does, outside TeX and code. */
export function setTypography(markdown: string): string {
  const formulas = findFormulas(markdown);
  const lifted = replaceFormulas(markdown, () => FORMULA);
  const codes = lifted.match(code) ?? [];
  return lifted
    .replace(code, CODE)
    .replace(afterLineMarks, (_, marks: string, prose: string) => marks + setProse(prose))
    .replaceAll(CODE, () => codes.shift() ?? '')
    .replaceAll(FORMULA, () => formulas.shift() ?? '');
}
