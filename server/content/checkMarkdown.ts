import MarkdownIt from 'markdown-it';
import { replaceFormulas } from '../../contract/rules/markup';
import type { MarkdownPassage } from './moduleTexts';
import { problemAt, type Problem } from './problems';

// HTML is parsed only to be found.
const parser = new MarkdownIt({ html: true });
type Token = ReturnType<typeof parser.parse>[number];

const INLINE = '\uE000';
const DISPLAYED = '\uE001';
const LITERAL = '\uE002';
/** Blanks to fill in, and marks escaped on purpose. */
const literals = /_{3,}|\\[*_~`|#!\\]/g;
const formulaMark = /[\uE000\uE001]/;

const NO_HTML = 'HTML would show as typed';
const NO_LINK = 'Lessons are read offline, so they hold no links';
const refusedTokens: Record<string, string> = {
  html_block: NO_HTML,
  html_inline: NO_HTML,
  link_open: NO_LINK,
  blockquote_open: 'Block quotes are not shown: write \\> for the sign itself',
  code_block: 'Text indented by four spaces would show as code',
};

const leftovers: [RegExp, string][] = [
  [/\$/, 'Stray "$": a formula opens and closes on one line, and money is written in words'],
  [/\*\S|\S\*|__|~~|`/, 'Unclosed *, **, __, ~~ or ` would show as typed'],
  [/^\| .*\||\| *:?-{3}|-{3}:? *\|/, 'Broken table: it needs a header, then a row like |---|---|'],
  [/:::/, 'A ":::" box starts at the beginning of a line, in a lesson'],
  [/^#{2,}/, 'A heading needs a space after its "##"'],
  [/!\[|\]\(\S+\.\w+/, 'Broken image: write ![description](figures/name.svg)'],
  [/\\[a-zA-Z]{2,}|[_^]\{|\{,\}/, 'TeX outside "$…$" would show as typed'],
  [/https?:\/\//, NO_LINK],
];

/** Like the phone, takes formulas and blanks out before parsing. Lines keep their numbers. */
function lift({ text, role }: MarkdownPassage): string {
  const unboxed = role === 'lesson' ? text.replace(/^:::.*$/gm, '') : text;
  return replaceFormulas(unboxed, formula =>
    formula.startsWith('$$') ? formula.replace(/^.*$/gm, DISPLAYED) : INLINE,
  ).replace(literals, LITERAL);
}

function faultOf(token: Token): string | undefined {
  const { type, tag, content } = token;
  if (type === 'text') return leftovers.find(([pattern]) => pattern.test(content))?.[1];
  if (type === 'heading_open' && tag === 'h1') return 'Only the title uses "#": sections use "##"';
  if (type === 'inline' && content.includes(DISPLAYED) && /[^\uE001\s]/.test(content)) {
    return 'A "$$" formula stands alone in its paragraph, between blank lines';
  }
  if (type === 'image') {
    if (!/^(\.\/)?figures\//.test(token.attrGet('src') ?? '')) {
      return 'An image is a file in its module, written ![description](figures/name.svg)';
    }
    if (!content.trim()) return 'The figure needs a description between its square brackets';
    if (formulaMark.test(content)) return 'A description is in words, with no formula';
  }
  if ((type === 'fence' || type === 'code_inline') && formulaMark.test(content)) {
    return 'Two "$" in code would be taken for a formula';
  }
  return refusedTokens[type];
}

function countCells(row: string): number {
  return row.replace(/^\s*\||\|$/g, '').split('|').length;
}

/** Finds Markdown that a phone would show raw, drop or fail to load. */
export function checkMarkdown(passage: MarkdownPassage): Problem[] {
  const problems: Problem[] = [];
  function report(row: number, message: string | undefined): void {
    const last = problems.at(-1);
    const repeated = last?.message === message && last?.line === passage.line + row;
    if (message && !repeated) problems.push(problemAt(passage, message, row));
  }

  const markdown = lift(passage);
  const tokens = parser.parse(markdown, {});
  let blockRow = 0;
  for (const token of tokens) {
    blockRow = token.map?.[0] ?? blockRow;
    let row = blockRow;
    for (const part of [token, ...(token.children ?? [])]) {
      report(row, faultOf(part));
      if (part.type.endsWith('break')) row++;
    }
    if (token.type === 'table_open') {
      const cells = markdown.split('\n').slice(row, token.map?.[1]).map(countCells);
      const odd = cells.findIndex(count => count !== cells[0]);
      if (odd > 0) report(row + odd, `Broken table: this row needs ${cells[0]} cells`);
    }
  }
  if (passage.role === 'option' && !problems.length && tokens[0]?.type !== 'paragraph_open') {
    report(0, 'This option would show as a list or heading: put \\ before its -, +, *, # or dot');
  }
  return problems;
}
