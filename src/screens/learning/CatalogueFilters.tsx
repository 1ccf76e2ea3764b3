import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModuleFilter } from '../../../contract/api/modules';
import { subjects } from '../../../contract/schooling';
import Chip from '../../components/Chip';
import FilterChip from '../../components/FilterChip';
import Stack from '../../components/Stack';
import { useUser } from '../../hooks/useAccount';
import { useSchoolOptions } from '../../hooks/useOptions';

interface Props {
  filter: ModuleFilter;
  onChange(change: ModuleFilter): void;
}

// A class, an exam and a university level exclude one another.
const anyLevel = { grade: undefined, exam: undefined, lmdLevel: undefined, adapted: undefined };

export default function CatalogueFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const options = useSchoolOptions(useUser().country);
  return (
    <Stack row wrap gap="sm">
      <FilterChip
        label={t('common.grade')}
        options={options.grade}
        value={filter.grade}
        onChange={grade => onChange({ ...anyLevel, grade })}
      />
      <FilterChip
        label={t('common.subject')}
        options={subjects.map(value => ({ value, label: t(`common.subjects.${value}`) }))}
        value={filter.subject}
        onChange={subject => onChange({ subject })}
      />
      <FilterChip
        label={t('common.exam')}
        options={options.exam}
        value={filter.exam}
        onChange={exam => onChange({ ...anyLevel, exam })}
      />
      <FilterChip
        label={t('common.lmdLevel')}
        options={options.lmdLevel}
        value={filter.lmdLevel}
        onChange={lmdLevel => onChange({ ...anyLevel, lmdLevel })}
      />

      <FilterChip
        label={t('common.language')}
        options={options.language}
        value={filter.language}
        onChange={language => onChange({ language })}
      />
      <Chip
        role="checkbox"
        label={t('learning.adapted')}
        selected={filter.adapted}
        onPress={() => onChange({ ...anyLevel, adapted: filter.adapted ? undefined : true })}
      />
    </Stack>
  );
}
