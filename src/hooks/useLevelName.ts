import { useTranslation } from 'react-i18next';
import { examName, gradeName } from '../../contract/countries';
import type { Exam, LmdLevel } from '../../contract/schooling';
import { useUser } from './useAccount';

interface Levelled {
  grade?: number | null;
  lmdLevel?: LmdLevel | null;
  targetExam?: Exam | null;
}

/** Names a person's or a module's level as it is called in the user's country. */
export function useLevelName(): (of: Levelled) => string | undefined {
  const { t } = useTranslation();
  const { country } = useUser();
  return ({ grade, lmdLevel, targetExam }) => {
    if (grade) return gradeName(grade, country);
    if (lmdLevel) return t(`common.lmd.${lmdLevel}`);
    return targetExam ? examName(targetExam, country) : undefined;
  };
}
