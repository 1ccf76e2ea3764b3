import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { expect, test } from 'vitest';
import { findFormulas } from '../../contract/rules/markup';
import { setTypography } from '../../server/content/typography';

test.each([
  ["L'eau : « 1 212 500 F ! » Oui ; 25 % ?", 'L’eau~: «~1~212~500 F~!~» Oui~; 25~%~?'],
  ['Why? At 10:30, in 1960 1961', 'Why? At 10:30, in 1960 1961'],
  ["Say 'yes' and add 's to Ali's", 'Say ‘yes’ and add ’s to Ali’s'],
  ["Que vaut $f'(1 ; 2)$ ?", "Que vaut $f'(1 ; 2)$~?"],
  ["`a ? 'b' : 1 000` !\n```\nx = 'y' ;\n```", "`a ? 'b' : 1 000`~!\n```\nx = 'y' ;\n```"],
  ['| :--- | :-: |', '| :--- | :-: |'],
  ['- ? termine', '- ? termine'],
  ['Vois ![un carré](a.svg)', 'Vois ![un carré](a.svg)'],
])('%j is set as %j', (typed, set) => {
  expect(setTypography(typed).replaceAll('\u00A0', '~')).toBe(set);
});

test('typography changes neither the formulas nor the structure of Markdown', () => {
  const pieces = [
    'mot',
    ' ',
    '\n',
    '\n\n',
    '\n- ',
    '\n1. ',
    '\n## ',
    '**',
    "'",
    '?',
    ':',
    '«',
    '»',
  ];
  const unit = fc.constantFrom(...pieces, '12', '500', "$f' ;$", '`', '\n| a | ? |\n| :-- | - |\n');
  const parser = new MarkdownIt();
  const structure = markdown => parser.render(markdown).match(/<.*?>/g);
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), typed => {
      const set = setTypography(typed);
      expect(findFormulas(set)).toEqual(findFormulas(typed));
      expect(structure(set)).toEqual(structure(typed));
    }),
    { seed: 1, numRuns: 500 },
  );
});
