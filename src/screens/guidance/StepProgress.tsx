import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ProgressBar from '../../components/ProgressBar';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

export default function StepProgress({ done, total }: { done: number; total: number }): ReactNode {
  const label = useTranslation().t('guidance.stepsDone', { count: done, total });
  return (
    <Stack gap="sm">
      <ProgressBar fraction={done / total} label={label} />
      <Text variant="tag" color="muted">
        {label}
      </Text>
    </Stack>
  );
}
