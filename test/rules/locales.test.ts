import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import en from '../../src/locales/en';
import fr from '../../src/locales/fr';

function entriesOf(words, prefix = '') {
  return Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );
}

const placeholdersByKey = words =>
  Object.fromEntries(entriesOf(words).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]));

test('French and English have the same keys and placeholders', () => {
  expect(placeholdersByKey(en)).toEqual(placeholdersByKey(fr));
});

test('Every key is used by the app', () => {
  const source = readdirSync('src', { recursive: true })
    .filter(path => /\.tsx?$/.test(path))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
  // A `${…}` in a key stands for any one of its parts.
  const named = source
    .replace(/(?<=\.)\$\{[^}]*\}/g, '*')
    .match(/(?<=['`])\w+(\.[\w*]+)+(?=['`])/g)
    .map(key => key.replaceAll('.', '\\.').replaceAll('*', '\\w+'));
  const used = new RegExp(`^(${named.join('|')})(_zero|_one|_other|\\..+)?$`);

  expect(entriesOf(fr).filter(([key]) => !used.test(key))).toEqual([]);
  expect('home.neverShown').not.toMatch(used);
});

test('French punctuation never starts a line', () => {
  expect(entriesOf(fr).filter(([, text]) => / [?!:;»%]|« /.test(text))).toEqual([]);
});
