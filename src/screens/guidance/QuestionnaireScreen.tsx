import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InterestTheme } from '../../../contract/guidance';
import {
  interestItems,
  interestsOf,
  nextCrossroads,
  suggestTracks,
} from '../../../contract/rules/interests';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import StepCounter from '../../components/StepCounter';
import Text from '../../components/Text';
import { useTracks } from '../../hooks/queries/useGuidance';
import { useUser } from '../../hooks/useAccount';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../navigation/routes';
import TrackCard from './TrackCard';

const likings = [
  { score: 2, icon: 'laugh' },
  { score: 1, icon: 'smile' },
  { score: 0, icon: 'meh' },
] as const;

function Suggestions({ answers }: { answers: number[] }): ReactNode {
  const { t } = useTranslation();
  const after = nextCrossroads(useUser());
  const reasonFor = (because: InterestTheme[]): string =>
    because.length > 0
      ? t('guidance.quiz.because', {
          likes: because.map(theme => t(`guidance.themes.${theme}`)).join(t('guidance.quiz.and')),
        })
      : t('guidance.quiz.toDiscover');
  return (
    <Section title={t('guidance.quiz.result')} hint={t('guidance.quiz.caution')}>
      <Loaded query={useTracks()}>
        {({ items }) =>
          suggestTracks(items, interestsOf(answers), after).map(({ track, because }) => (
            <TrackCard key={track.id} track={track} reason={reasonFor(because)} />
          ))
        }
      </Loaded>
    </Section>
  );
}

export default function QuestionnaireScreen({
  navigation,
}: ScreenProps<'Questionnaire'>): ReactNode {
  const { t } = useTranslation();
  const [digits, setDigits] = useDraft('interests');
  const item = interestItems[digits.length];

  if (!item) {
    return (
      <Screen title={t('guidance.quiz.title')}>
        <Suggestions answers={[...digits].map(Number)} />
        <Stack gap="xs">
          <Button
            look="outline"
            label={t('guidance.quiz.allTracks')}
            onPress={() => navigation.navigate('Tracks')}
          />
          <Button look="plain" label={t('learning.result.retry')} onPress={() => setDigits('')} />
        </Stack>
      </Screen>
    );
  }
  return (
    <Screen title={t('guidance.quiz.title')} page={digits.length}>
      <StepCounter index={digits.length} total={interestItems.length} />
      <Card look="cream" style={{ minHeight: 148 }}>
        <Text variant="smallLabel" color="muted">
          {t('guidance.quiz.wouldYouLike')}
        </Text>
        <Text variant="readingTitle">{t(`guidance.quiz.items.${item.key}`)}</Text>
      </Card>
      <Rows>
        {likings.map(({ score, icon }) => (
          <Row
            key={score}
            icon={icon}
            tone="warning"
            title={t(`guidance.quiz.likings.${score}`)}
            onPress={() => setDigits(digits + score)}
          />
        ))}
      </Rows>
      {digits !== '' && (
        <Button
          look="plain"
          label={t('common.previous')}
          onPress={() => setDigits(digits.slice(0, -1))}
        />
      )}
    </Screen>
  );
}
