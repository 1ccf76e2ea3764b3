import type { Language } from '../../../contract/schooling';
import type { Term } from './term';
import words from './words.json';

type Glossary = Record<string, Record<Language, string> | undefined>;
export type PhraseName = keyof typeof words.phrases;

const names: Glossary = { ...words.symbols, ...words.functions };
const units: Glossary = words.units;

/** What each part of the reading needs from the whole. */
export interface Voice {
  language: Language;
  say(row: Term[]): string;
  phrase(name: PhraseName, ...parts: (Term[] | string)[]): string;
}

export function isFunction(text: string): boolean {
  return Object.hasOwn(words.functions, text);
}

export function isUnit(text: string): boolean {
  return Object.hasOwn(units, text);
}

export function nameOf(symbol: string, language: Language): string {
  return names[symbol]?.[language] ?? symbol;
}

/** With `(s)` wherever the plural adds a letter. */
export function unitName(symbol: string, language: Language): string {
  return units[symbol]?.[language] ?? symbol;
}

export function fillPhrase(name: PhraseName, language: Language, parts: string[]): string {
  return words.phrases[name][language].replace(/\{(\d)\}/g, (_, index) => parts[index] ?? '');
}
