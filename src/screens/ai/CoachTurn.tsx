import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Bubble from '../../components/ChatView/Bubble';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Stack from '../../components/Stack';
import type { Turn } from '../../hooks/useCoach';
import { details } from '../../i18n/format';
import SupportButton from './SupportButton';

export default function CoachTurn({
  turn: { question, answer, outcome, sources = [] },
  onReport,
}: {
  turn: Turn;
  onReport(): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="sm">
      <Bubble text={question} />
      <Bubble
        official
        author={t('ai.coach.title')}
        text={answer || t('ai.coach.thinking')}
        status={outcome === 'answered' ? t('ai.label') : undefined}
        onOptions={outcome && onReport}
      >
        {outcome === 'help' && <SupportButton />}
      </Bubble>
      {sources.length > 0 && (
        <Rows>
          {sources.map(({ id, type, title }) => (
            <Row
              key={id}
              icon={type === 'track' ? 'signpost' : 'briefcase'}
              title={title}
              detail={details(t('ai.coach.source'), t(`guidance.types.${type}`))}
              onPress={() =>
                navigation.navigate(type === 'track' ? 'Track' : 'Opportunity', { id })
              }
            />
          ))}
        </Rows>
      )}
    </Stack>
  );
}
