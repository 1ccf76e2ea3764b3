import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Flashcard } from '../../../contract/api/ai';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Button from '../Button';
import Card from '../Card';
import Listen from '../Listen';
import Pill from '../Pill';
import Stack from '../Stack';
import Text from '../Text';

export default function FlashcardView({
  card,
  onJudged,
}: {
  card: Flashcard;
  onJudged(known: boolean): void;
}): ReactNode {
  const { t } = useTranslation();
  const [turned, setTurned] = useState(false);
  useAnnouncement(turned ? card.back : undefined);
  return (
    <Stack>
      <Card look="cream" style={{ minHeight: 180, justifyContent: 'center' }}>
        <Text variant="readingTitle" centered>
          {card.front}
        </Text>
      </Card>
      <Listen parts={[turned ? card.back : card.front]} />
      {turned ? (
        <>
          <Card>
            <Text variant="reading" centered>
              {card.back}
            </Text>
          </Card>
          <Button
            look="success"
            icon="check"
            label={t('ai.cards.known')}
            onPress={() => onJudged(true)}
          />
          <Button
            look="outline"
            icon="rotateCcw"
            label={t('ai.cards.unknown')}
            onPress={() => onJudged(false)}
          />
        </>
      ) : (
        <Button label={t('ai.cards.turn')} onPress={() => setTurned(true)} />
      )}
      <Pill icon="sparkles" label={t('ai.label')} />
    </Stack>
  );
}
