import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import ProgressBar from '../ProgressBar';
import Stack from '../Stack';
import Text from '../Text';

export default function StepCounter({ index, total }: { index: number; total: number }): ReactNode {
  const { t } = useTranslation();
  const place = t('learning.quiz.place', { number: index + 1, total });
  useAnnouncement(place);
  return (
    <Stack gap="sm">
      <Text variant="smallLabel" role="heading" color="muted">
        {place}
      </Text>
      <ProgressBar fraction={(index + 1) / total} label={place} />
    </Stack>
  );
}
