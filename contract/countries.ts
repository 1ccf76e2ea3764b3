import type { Exam, Language } from './schooling';

export const currencies = ['XOF', 'XAF', 'GNF', 'CDF'] as const;
export type Currency = (typeof currencies)[number];

export interface Country {
  code: string;
  name: Record<Language, string>;
  dialCode: string;
  mobileExample: string;
  currency: Currency;
  timeZone: string;
  /** Only the names that differ from the usual ones. */
  gradeNames?: Record<number, string>;
  examNames?: Partial<Record<Exam, string>>;
}

/** ISO 3166 leaves this code free for "somewhere else". */
export const OTHER_COUNTRY = 'ZZ';

export const countries: readonly Country[] = [
  {
    code: 'BJ',
    name: { fr: 'Bénin', en: 'Benin' },
    dialCode: '229',
    mobileExample: '01 97 12 34 56',
    currency: 'XOF',
    timeZone: 'Africa/Porto-Novo',
    gradeNames: { 1: 'CI-CP' },
  },
  {
    code: 'BF',
    name: { fr: 'Burkina Faso', en: 'Burkina Faso' },
    dialCode: '226',
    mobileExample: '70 12 34 56',
    currency: 'XOF',
    timeZone: 'Africa/Ouagadougou',
  },
  {
    code: 'CM',
    name: { fr: 'Cameroun', en: 'Cameroon' },
    dialCode: '237',
    mobileExample: '6 71 23 45 67',
    currency: 'XAF',
    timeZone: 'Africa/Douala',
    gradeNames: { 1: 'SIL-CP' },
  },
  {
    code: 'CG',
    name: { fr: 'Congo', en: 'Congo' },
    dialCode: '242',
    mobileExample: '06 123 45 67',
    currency: 'XAF',
    timeZone: 'Africa/Brazzaville',
    examNames: { CEP: 'CEPE' },
  },
  {
    code: 'CI',
    name: { fr: 'Côte d’Ivoire', en: 'Côte d’Ivoire' },
    dialCode: '225',
    mobileExample: '07 12 34 56 78',
    currency: 'XOF',
    timeZone: 'Africa/Abidjan',
    examNames: { CEP: 'CEPE' },
  },
  {
    code: 'GA',
    name: { fr: 'Gabon', en: 'Gabon' },
    dialCode: '241',
    mobileExample: '077 12 34 56',
    currency: 'XAF',
    timeZone: 'Africa/Libreville',
  },
  {
    code: 'GN',
    name: { fr: 'Guinée', en: 'Guinea' },
    dialCode: '224',
    mobileExample: '622 12 34 56',
    currency: 'GNF',
    timeZone: 'Africa/Conakry',
    gradeNames: {
      6: '7e année',
      7: '8e année',
      8: '9e année',
      9: '10e année',
      10: '11e année',
      11: '12e année',
    },
    examNames: { CEP: 'CEE' },
  },
  {
    code: 'ML',
    name: { fr: 'Mali', en: 'Mali' },
    dialCode: '223',
    mobileExample: '76 12 34 56',
    currency: 'XOF',
    timeZone: 'Africa/Bamako',
    gradeNames: {
      1: '1re année',
      2: '2e année',
      3: '3e année',
      4: '4e année',
      5: '5e année',
      6: '6e année',
      7: '7e année',
      8: '8e année',
      9: '9e année',
      10: '10e année',
      11: '11e année',
      12: '12e année',
    },
    examNames: { BEPC: 'DEF' },
  },
  {
    code: 'NE',
    name: { fr: 'Niger', en: 'Niger' },
    dialCode: '227',
    mobileExample: '96 12 34 56',
    currency: 'XOF',
    timeZone: 'Africa/Niamey',
    gradeNames: { 1: 'CI-CP' },
    examNames: { CEP: 'CFEPD' },
  },
  {
    code: 'CD',
    name: { fr: 'RD Congo', en: 'DR Congo' },
    dialCode: '243',
    mobileExample: '081 234 5678',
    currency: 'CDF',
    timeZone: 'Africa/Kinshasa',
    gradeNames: {
      1: '1re primaire',
      2: '2e primaire',
      3: '3e primaire',
      4: '4e primaire',
      5: '5e primaire',
      6: '6e primaire',
      7: '7e année',
      8: '8e année',
      9: '1re humanités',
      10: '2e humanités',
      11: '3e humanités',
      12: '4e humanités',
    },
    examNames: { CEP: 'ENAFEP', BEPC: 'TENASOSP', BAC: 'Examen d’État' },
  },
  {
    code: 'SN',
    name: { fr: 'Sénégal', en: 'Senegal' },
    dialCode: '221',
    mobileExample: '77 123 45 67',
    currency: 'XOF',
    timeZone: 'Africa/Dakar',
    gradeNames: { 1: 'CI-CP' },
    examNames: { CEP: 'CFEE', BEPC: 'BFEM' },
  },
  {
    code: 'TD',
    name: { fr: 'Tchad', en: 'Chad' },
    dialCode: '235',
    mobileExample: '66 12 34 56',
    currency: 'XAF',
    timeZone: 'Africa/Ndjamena',
    examNames: { BEPC: 'BEF' },
  },
  {
    code: 'TG',
    name: { fr: 'Togo', en: 'Togo' },
    dialCode: '228',
    mobileExample: '90 12 34 56',
    currency: 'XOF',
    timeZone: 'Africa/Lome',
    examNames: { CEP: 'CEPD' },
  },
];

export function findCountry(code: string | null | undefined): Country | undefined {
  return countries.find(country => country.code === code);
}

export function timeZoneOf(code: string | null): string {
  return findCountry(code)?.timeZone ?? 'UTC';
}

// Most of these ladders have 13 years, so grade 1 covers the first two.
const usualGradeNames = 'CP CE1 CE2 CM1 CM2 6e 5e 4e 3e Seconde Première Terminale'.split(' ');
const usualExamNames: Record<Exam, string> = { CEP: 'CEP', BEPC: 'BEPC', BAC: 'Bac' };

export function gradeName(grade: number, country: string | null): string {
  return findCountry(country)?.gradeNames?.[grade] ?? usualGradeNames[grade - 1] ?? String(grade);
}

export function examName(exam: Exam, country: string | null): string {
  return findCountry(country)?.examNames?.[exam] ?? usualExamNames[exam];
}
