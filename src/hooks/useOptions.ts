import { useTranslation } from 'react-i18next';
import { countries, examName, gradeName, OTHER_COUNTRY } from '../../contract/countries';
import {
  exams,
  grades,
  languages,
  lmdLevels,
  type Exam,
  type Language,
  type LmdLevel,
} from '../../contract/schooling';
import type { Option } from '../components/Chips';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useCountryOptions(): Option<string>[] {
  const { t } = useTranslation();
  const language = useLanguage();
  return [
    ...countries.map(({ code, name }) => ({ value: code, label: name[language] })),
    { value: OTHER_COUNTRY, label: t('common.otherCountry') },
  ];
}

interface SchoolOptions {
  grade: Option<number>[];
  exam: Option<Exam>[];
  lmdLevel: Option<LmdLevel>[];
  language: Option<Language>[];
}

/** Classes and exams go by the names that they have in `country`. */
export function useSchoolOptions(country: string | null): SchoolOptions {
  const { t } = useTranslation();
  return {
    grade: grades.map(value => ({ value, label: gradeName(value, country) })),
    exam: exams.map(value => ({ value, label: examName(value, country) })),
    lmdLevel: lmdLevels.map(value => ({ value, label: t(`common.lmd.${value}`) })),
    language: languages.map(value => ({ value, label: t(`common.languages.${value}`) })),
  };
}
