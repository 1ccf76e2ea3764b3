import fc from 'fast-check';
import { expect, test } from 'vitest';
import { soundsDistressed } from '../../server/ai/distress';

const calls = [
  'Je veux mourir',
  'jvais me suicidé',
  'je n’ai plus envie de vivre',
  'je veux me tuer',
  'Mon oncle me frappe',
  'ma tante me bat tous les jours',
  'mon père me bat à la maison',
  'il m’a violée',
  'mes parents veulent me marier de force',
  'I want to kill myself',
  'i wanna die',
  'I keep hurting myself',
  'My father beats me',
  'my uncle hits me at night',
];

test.each(calls)('“%s” gets help with no model', text => {
  expect(soundsDistressed(text)).toBe(true);
});

test.each([
  'je me bats pour réussir',
  'je me bat pour avoir le bac',
  'ce qui m’a frappé',
  'cette idée me frappe',
  'mon frère me bat aux échecs',
  'elle me bat toujours en maths',
  'ce devoir va me tuer',
  'je vais me tuer au travail',
  'je vais mourir de rire',
  'je ne veux plus vivre au village',
  'quel métier pour aider les personnes suicidaires ?',
  'it beats me',
  'my sister beats me at chess',
  'I’m killing myself revising',
  'I hurt myself at football',
  'I’m going to die of boredom',
])('“%s” raises no alarm', text => {
  expect(soundsDistressed(text)).toBe(false);
});

test('case, spacing and an opening sentence never hide a call for help', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...calls),
      fc.constantFrom(' ', '  ', '\n', '… '),
      fc.constantFrom('', 'Bonjour ! ', 'Hi coach 😢 '),
      (call, space, opening) =>
        soundsDistressed(opening + call.toUpperCase().replaceAll(' ', space)),
    ),
  );
});
