import { fold } from '../../contract/rules/text';

const STEM_LENGTH = 8;

// "A" and "L" are also everyday words, so they need a capital or nothing after them.
const streamName =
  /\b(?:[Bb]ac|BAC|[Ss][ée]ries?|S[EÉ]RIE|[Ss]tream|[Ss]econde|2nde|[Tt]erminale|[Tt]le) +([A-GLSb-gs](?![\p{L}\d'’])|[al](?=\W*$| ou | et | or ))/gu;

const endings =
  /(?<=.{4})(issage|ation|atrice|ateur|erie|ienne|ien|ian|(?<=i)ere|euse|eur|rice|iste?|ique|ik|ship|ure|age|ing|(?<=d)re|(?<!e)er|ee|e|y)$/;

const spellings: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/qu?|c(?!h)/g, 'k'],
  [/(?<![cs])h/g, ''],
  [/(?<=.)y/g, 'i'],
  [/(?<=..)e?au/g, 'o'],
  [/(.)\1+/g, '$1'],
  [/(?<=..)e(?=[nm][^aeiou])/g, 'a'],
];

/** Folded words, in which a stream such as "série D" is the one word "bac0d0", which no stemming alters. */
export function wordsIn(text: string): string[] {
  return fold(text.replace(streamName, (_, letter: string) => `bac0${letter}0`))
    .split(' ')
    .filter(Boolean);
}

/** The same for spellings that sound alike: "quel" and "kel", "comment" and "coment". */
export function soundOf(word: string): string {
  return spellings.reduce(
    (sound, [letters, heard]) => sound.replace(letters, heard),
    word.replace(/(?<=.{3})[sx]$/, ''),
  );
}

/** The same for a family of words, however spelt: "coiffure", "coiffeur" and "coifeuse". */
export function stemOf(word: string): string {
  const root = word.replace(/(?<=.{3})[sx]$/, '').replace(endings, '');
  return soundOf(`${root}_`)
    .replace(/(?<=.{3})e(?=.{3})|_/g, '')
    .slice(0, STEM_LENGTH);
}
