import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxKinds, findFormulas, replaceFormulas, splitLesson } from '../../contract/rules/markup';

test('Inline and displayed formulas are found, and a lone dollar sign is left as text', () => {
  expect(findFormulas('Soit $x^2$ et\n$$a\n+ b$$\nà 5 $\nou 6 $')).toEqual(['$x^2$', '$$a\n+ b$$']);
});

test('Replacing each formula by itself changes no text', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[$&1a \n]*$/), text => {
      expect(replaceFormulas(text, formula => formula)).toBe(text);
    }),
  );
});

test('A lesson is cut at its boxes, and at the headings outside them', () => {
  const lesson = 'Début\n## Un\nTexte\n::: example Au marché\n## Dedans\n:::\n\n## Deux';
  expect(splitLesson(lesson)).toEqual([
    { markdown: 'Début\n' },
    { markdown: '## Un\nTexte\n' },
    { markdown: '## Dedans\n', box: { kind: 'example', title: 'Au marché' } },
    { markdown: '## Deux\n' },
  ]);
});

test('Cutting a lesson keeps every line of its text, in order', () => {
  const fences = [':::', ...boxKinds.map(kind => `::: ${kind}`)];
  const line = fc.oneof(fc.constantFrom('', '## Titre', ...fences), fc.lorem());
  fc.assert(
    fc.property(fc.array(line), lines => {
      const kept = splitLesson(lines.join('\n')).flatMap(block => block.markdown.split('\n'));
      expect(kept.filter(Boolean)).toEqual(lines.filter(one => one && !fences.includes(one)));
    }),
  );
});
