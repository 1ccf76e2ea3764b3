import type { Module, ModuleFilter } from '../api/modules';
import { countries, examName, gradeName } from '../countries';
import type { LmdLevel, Subject } from '../schooling';
import { searchTerms } from './text';

const subjectWords: Record<Subject, string> = {
  maths: 'mathématiques mathematics calcul',
  french: 'français french',
  english: 'anglais english',
  science: 'sciences éveil',
  physics: 'physique chimie physics chemistry pc pct',
  svt: 'svt sciences vie terre biologie biology',
  history: 'histoire géographie history geography hg',
  philosophy: 'philosophie philosophy',
  methods: 'méthodologie methods',
  economics: 'économie economics gestion',

  mixed: 'examen blanc mock épreuve sujet',
};
const levelWords: Record<LmdLevel, string> = {
  L: 'lmd licence bachelor',
  M: 'lmd master',
  D: 'lmd doctorate phd',
};
const gradeShorthands: Record<number, string> = {
  6: 'sixième',
  7: 'cinquième',
  8: 'quatrième',
  9: 'troisième',
  10: '2nde',
  11: '1re',
  12: 'tle',
};

/** Every word by which someone might look for a module. */
export function catalogueWords(module: Module, lessons: readonly { title: string }[]): string[] {
  const { title, summary, subject, grade, exam, lmdLevel } = module;
  const phrases = [
    title,
    summary,
    subjectWords[subject],
    ...lessons.map(lesson => lesson.title),
    ...(grade
      ? [
          ...countries
            .map(({ code }) => gradeName(grade, code))
            // Mali's "3e année" is a primary class, which nobody means by "3e".
            .filter(name => !/^[1-6]r?e /.test(name)),
          gradeShorthands[grade],
        ]
      : []),
    ...(exam ? countries.map(country => examName(exam, country.code)) : []),
    exam === 'BAC' ? 'baccalauréat' : '',
    lmdLevel && levelWords[lmdLevel],
  ];
  return [...new Set(searchTerms(phrases.join(' ')))];
}

export function filterCatalogue<M extends Module>(
  entries: readonly { module: M; words: readonly string[] }[],
  { q = '', ...exact }: ModuleFilter,
): M[] {
  const terms = searchTerms(q);
  const wanted = Object.entries(exact).filter(([, value]) => value !== undefined);
  return entries
    .filter(({ module }) =>
      wanted.every(([field, value]) => module[field as keyof Module] === value),
    )
    .filter(({ words }) => terms.every(term => words.some(word => word.startsWith(term))))
    .map(entry => entry.module);
}
