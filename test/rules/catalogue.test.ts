import fc from 'fast-check';
import { expect, test } from 'vitest';
import { catalogueWords, filterCatalogue } from '../../contract/rules/catalogue';
import { searchTerms } from '../../contract/rules/text';

const entries = [
  [{ id: 'maths', title: 'Mathématiques 3e', grade: 9, exam: 'BEPC' }, 'Le théorème de Thalès'],
  [{ id: 'french', title: 'Français CM2', grade: 5, exam: 'CEP' }, 'L’accord du participe passé'],
  [{ id: 'svt', title: 'SVT Terminale', grade: 12, exam: 'BAC' }, 'Le cœur et les vaisseaux'],
].map(([fields, title]) => {
  const module = { ...fields, subject: fields.id, summary: '', adapted: false };
  return { module, words: catalogueWords(module, [{ title }]) };
});

const find = filter => filterCatalogue(entries, filter).map(module => module.id);

test.each([
  ['MATHEMATIQUES', 'maths'],
  ['maths 3ème', 'maths'],
  ['3 ieme', 'maths'],
  ['3ᵉ', 'maths'],
  ['troisieme', 'maths'],
  ['  thales   theoremes ', 'maths'],
  ['bfem', 'maths'],
  ['cours de maths', 'maths'],
  ["l'accord des participes", 'french'],
  ['franc', 'french'],
  ['CM 2', 'french'],
  ['coeur', 'svt'],
  ['vaisseau', 'svt'],
  ['biologie Tle', 'svt'],
  ['baccalaureat', 'svt'],
])('Searching for %j finds the %s module alone', (q, id) => {
  expect(find({ q })).toEqual([id]);
});

test('A class is found by the name that the app gives it in Mali', () => {
  expect(find({ q: '9e année' })).toEqual(['maths']);
});

test('Filters and words all have to match, and an unset filter matches everything', () => {
  expect(find({ grade: 9, exam: 'BEPC', q: 'thales' })).toEqual(['maths']);
  expect(find({ grade: 5, q: 'thales' })).toEqual([]);
  expect(find({ adapted: true })).toEqual([]);
  expect(find({ grade: undefined, q: ' ' })).toHaveLength(3);
});

test('Case, spacing and the way accents are encoded never change a search', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zéèêàçœ0-9' -]*$/), typed => {
      const retyped = ` ${typed.toUpperCase().normalize('NFD').replaceAll(' ', '\u00a0 ')}`;
      expect(searchTerms(retyped)).toEqual(searchTerms(typed));
    }),
  );
});
