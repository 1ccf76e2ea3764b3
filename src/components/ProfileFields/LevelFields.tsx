import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchoolOptions } from '../../hooks/useOptions';
import { withGrade, type Schooling } from '../../utils/schooling';
import Chips from '../Chips';
import Section from '../Section';

interface Props {
  value: Schooling;
  country: string | null;
  onChange(value: Schooling): void;
}

/** The class, exam or university level that goes with the chosen role. */
export default function LevelFields({ value, country, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const options = useSchoolOptions(country);
  const { role } = value;
  return (
    <>
      {role === 'pupil' && (
        <Section title={t('common.grade')}>
          <Chips
            label={t('common.grade')}
            options={options.grade}
            value={value.grade}
            onChange={grade => onChange(withGrade(value, grade))}
          />
        </Section>
      )}
      {(role === 'pupil' || role === 'candidate') && (
        <Section title={t('account.targetExam')}>
          <Chips
            label={t('account.targetExam')}
            options={
              role === 'pupil'
                ? [...options.exam, { value: null, label: t('account.noExam') }]
                : options.exam
            }
            value={value.targetExam}
            onChange={targetExam => onChange({ ...value, targetExam })}
          />
        </Section>
      )}
      {role === 'higher_ed' && (
        <Section title={t('common.lmdLevel')}>
          <Chips
            label={t('common.lmdLevel')}
            options={options.lmdLevel}
            value={value.lmdLevel}
            onChange={lmdLevel => onChange({ ...value, lmdLevel })}
          />
        </Section>
      )}
    </>
  );
}
