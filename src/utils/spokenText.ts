import type { Maths } from '../../contract/api/modules';
import { replaceFormulas } from '../../contract/rules/markup';
import i18n from '../i18n';

const timesSignOrEmphasis = /(\d\*(?=\d)| \* )|\*+/g;

/** Reads a table row by row, naming each cell's column. */
function spokenTable(table: string): string {
  const [header = [], , ...rows] = table
    .trim()
    .split('\n')
    .map(row =>
      row
        .trim()
        .replace(/^\||\|$/g, '')
        .split('|')
        .map(cell => cell.trim()),
    );
  return rows
    .map(
      row =>
        `${row.map((cell, column) => (header[column] ? `${header[column]} : ${cell}` : cell)).join(', ')}.\n`,
    )
    .join('');
}

/** Markdown in words, with its formulas, figures, tables and blanks. */
export function spokenText(markdown: string, language: string, maths?: Maths): string {
  const t = i18n.getFixedT(language);
  return replaceFormulas(markdown, formula => maths?.formulas[formula]?.speech ?? formula)
    .replace(/!\[(.*)]\([^)]*\)/g, (_, description: string) =>
      t('learning.spoken.figure', { description }),
    )
    .replace(/_{3,}/g, t('learning.spoken.blank'))
    .replace(/(?:^ *\|.*\n?)+/gm, spokenTable)
    .replace(/^ *(?:#+|[-*]) +/gm, '')
    .replace(timesSignOrEmphasis, '$1')
    .trim();
}
