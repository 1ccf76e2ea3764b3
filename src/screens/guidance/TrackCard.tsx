import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Track } from '../../../contract/api/guidance';
import { examName } from '../../../contract/countries';
import type { Exam } from '../../../contract/schooling';
import Card from '../../components/Card';
import Pill from '../../components/Pill';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import i18n from '../../i18n';

export function afterExam(after: Exam, country: string | null): string {
  const exam = examName(after, country);
  return i18n.t(/^[AEIOU]/.test(exam) ? 'guidance.tracks.afterVowel' : 'guidance.tracks.after', {
    exam,
  });
}

export function TrackPills({ kind, after, length }: Track): ReactNode {
  const { t } = useTranslation();
  const { country } = useUser();
  return (
    <Stack row wrap gap="xs">
      <Pill tone="info" label={t(`guidance.tracks.kinds.${kind}`)} />
      <Pill label={afterExam(after, country)} />
      <Pill icon="clock" label={length} />
    </Stack>
  );
}

export default function TrackCard({ track, reason }: { track: Track; reason?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card look="cream" onPress={() => navigation.navigate('Track', { id: track.id })}>
      <Text variant="heading">{track.title}</Text>
      <Text variant="caption">{reason ?? track.summary}</Text>
      {reason && (
        <Text variant="caption">{t('guidance.quiz.firstStep', { step: track.steps[0] })}</Text>
      )}
      <TrackPills {...track} />
    </Card>
  );
}
