import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../../contract/errors';
import { isRight } from '../../../contract/rules/grading';
import Button from '../../components/Button';
import Correction from '../../components/Correction';
import FlashcardView from '../../components/FlashcardView';
import Loaded from '../../components/Loaded';
import Pill from '../../components/Pill';
import QuestionView from '../../components/QuestionView';
import { LanguageContext, MaterialContext } from '../../components/RichText/material';
import ScoreCard from '../../components/ScoreCard';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import StepCounter from '../../components/StepCounter';
import Text from '../../components/Text';
import { useItem } from '../../hooks/queries/useItem';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../navigation/routes';
import type { PlannedItem } from '../../offline/revision/plan';
import { recordReview } from '../../services/learning';

const whyTones = { mistake: 'danger', due: 'info', new: 'success' } as const;

interface StepProps {
  item: PlannedItem;
  index: number;
  total: number;
  onDone(right: boolean): void;
  /** An update dropped the question after the sitting began. */
  onGone(): void;
}

function Step({ item, index, total, onDone, onGone }: StepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const content = useItem(item);
  const [choices, setChoices] = useState<number[]>([]);
  const [verdict, setVerdict] = useState<boolean>();
  const asked = content.data && 'question' in content.data ? content.data : undefined;
  const lessonId = asked?.question.lessonId;
  const gone = hasCode(content.error, 'not_found');
  useEffect(() => {
    if (gone) onGone();
  }, [gone, onGone]);

  const answer = useAction(async (right: boolean) => {
    await recordReview(account, item.id, right);
    (asked ? setVerdict : onDone)(right);
  });

  const footer =
    asked &&
    (verdict === undefined ? (
      <Button
        label={t('revision.check')}
        disabled={choices.length === 0}
        onPress={() => answer.run(isRight(choices, asked.question.correct))}
      />
    ) : (
      <Button look="strong" label={t('common.next')} onPress={() => onDone(verdict)} />
    ));
  useAnnouncement(
    verdict === undefined
      ? undefined
      : t(verdict ? 'learning.quiz.verdict.right' : 'learning.quiz.verdict.wrong'),
  );

  return (
    <MaterialContext value={asked?.material}>
      <Screen plain title={asked?.material.module.title ?? t('revision.title')} footer={footer}>
        <Stack>
          <StepCounter index={index} total={total} />
          <Pill tone={whyTones[item.why]} label={t(`revision.why.${item.why}`)} />
        </Stack>
        <Loaded query={content}>
          {shown =>
            'card' in shown ? (
              <LanguageContext value={shown.language}>
                <FlashcardView card={shown.card} onJudged={answer.run} />
              </LanguageContext>
            ) : verdict === undefined ? (
              <QuestionView question={shown.question} choices={choices} onChange={setChoices} />
            ) : (
              <Correction question={shown.question} choices={choices} />
            )
          }
        </Loaded>
        {item.why === 'new' && lessonId && verdict === undefined && (
          <Button
            look="plain"
            icon="bookOpen"
            label={t('revision.readFirst')}
            onPress={() => navigation.navigate('Lesson', { lessonId })}
          />
        )}
      </Screen>
    </MaterialContext>
  );
}

export default function RevisionScreen({ route, navigation }: ScreenProps<'Revision'>): ReactNode {
  const { t } = useTranslation();
  const [items, setItems] = useState(route.params.items);
  const [verdicts, setVerdicts] = useState<boolean[]>([]);
  const item = items[verdicts.length];
  if (item)
    return (
      <Step
        key={item.id}
        item={item}
        index={verdicts.length}
        total={items.length}
        onDone={right => setVerdicts([...verdicts, right])}
        onGone={() => setItems(items.filter(other => other !== item))}
      />
    );
  return (
    <Screen
      title={t('revision.title')}
      footer={<Button label={t('common.continue')} onPress={navigation.goBack} />}
    >
      {items.length > 0 ? (
        <ScoreCard right={verdicts.filter(Boolean).length} total={items.length}>
          <Text variant="caption" centered>
            {t('revision.comeBack')}
          </Text>
        </ScoreCard>
      ) : (
        <Text centered>{t('revision.done')}</Text>
      )}
    </Screen>
  );
}
