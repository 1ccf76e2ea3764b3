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
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import StepCounter from '../../components/StepCounter';
import { useItem } from '../../hooks/queries/useItem';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PlannedItem } from '../../offline/revision/plan';
import { recordReview } from '../../services/learning';

const whyTones = { mistake: 'danger', due: 'info', new: 'success' } as const;

interface Props {
  item: PlannedItem;
  index: number;
  total: number;
  onDone(right: boolean): void;
  /** An update dropped the question after the sitting began. */
  onGone(): void;
}

export default function RevisionStep({ item, index, total, onDone, onGone }: Props): ReactNode {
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
    if (asked) setVerdict(right);
    else onDone(right);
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
