/** Lower case, without accents, ligatures or punctuation. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

const linkWords = new Set(
  'a au aux d de des du en et l la le les un une cours exercices of the and in'.split(' '),
);

/** The words that matter in a search, each to be matched as the start of a word. */
export function searchTerms(query: string): string[] {
  return fold(query)
    .replace(/(\d) ?(?:i?eme|i?ere|re|nde|e)\b/g, '$1e')
    .replace(/\b2de\b/g, '2e')
    .replace(/\b(c[em]) ([12])\b/g, '$1$2')
    .split(' ')
    .filter(word => word && !linkWords.has(word))
    .map(word => word.replace(/^(.{3,})[sx]$/, '$1'));
}

/** A code as typed, with its spaces, dashes and case ignored. */
export function cleanCode(typed: string): string {
  return fold(typed).replace(/ /g, '').toUpperCase();
}

export function firstName(name: string): string {
  return name.replace(/ .*/, '');
}
