import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anonymise } from '../../server/ai/anonymise';

const awa = { name: 'Awa Traoré' };

test.each([
  ['Awa Traoré', 'moi c AWA traore', 'moi c … …'],
  ['Awa Traoré', 'AwaTraoré ou awa_traore', '… ou …_…'],
  ['Hélène Zongo', 'Hélène'.normalize('NFD'), '…'],
  ['Fatou Bâ', 'la famille Ba', 'la famille …'],
  ['Aya N’Guessan', "Nguessan ou N'guessan", "… ou N'…"],
  ['Marie-Ange Sy', 'marie ange sy', '… … …'],
  ['Jean de Dieu', 'Jean, élève de 3e', '…, élève de 3e'],
  ['Kɔfi Ɖosu', 'ici Kɔfi', 'ici …'],
  ['فاطمة حسن', 'je suis فاطمة', 'je suis …'],
])('%s is hidden in “%s”', (name, typed, sent) => {
  expect(anonymise(typed, { name })).toBe(sent);
});

test.each([
  'eleve.3e+bf@example.org',
  'eleve @ example.org',
  '@eleve_226',
  '+226 76 12 34 56',
  '(+226) 76123456',
  '77-123-4567',
  '76/12/34/56',
  '677 123 000',
])('the contact %s is hidden', contact => {
  expect(anonymise(`écris à ${contact} stp`, awa)).toBe('écris à … stp');
});

test.each([
  'Hawaï et Ottawa',
  'j’ai eu 12/20 14/20 et 9,5 en 3e',
  'la guerre de 1939-1945',
  'l’année 2026 - 2027',
  'avant le 12.03.2027 ou le 15/03/2027',
  'une école à 12 500 000 GNF',
  'gagner 10.000.000 F CFA',
])('“%s” keeps its sense', typed => {
  expect(anonymise(typed, awa)).toBe(typed);
});

test('a number is hidden however its pairs are separated', () => {
  const pairs = fc.array(fc.stringMatching(/^\d\d$/), { minLength: 4, maxLength: 5 });
  const separator = fc.constantFrom('', ' ', '  ', '\u00a0', '.', '-', ' - ', '–', '/');
  fc.assert(
    fc.property(pairs, separator, (digits, between) => {
      expect(anonymise(`mon num ${digits.join(between)} merci`, awa)).toBe('mon num … merci');
    }),
  );
});

test('any name is hidden, in either case', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-ZÉ][a-zéèïô]{3,12}$/), name => {
      expect(anonymise(`${name.toUpperCase()}, ${name.toLowerCase()} !`, { name })).toBe('…, … !');
    }),
  );
});
