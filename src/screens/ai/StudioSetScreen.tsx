import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudioSet } from '../../../contract/api/ai';
import { isRight } from '../../../contract/rules/grading';
import Button from '../../components/Button';
import CorrectionList from '../../components/CorrectionList';
import FlashcardView from '../../components/FlashcardView';
import Loaded from '../../components/Loaded';
import Pill from '../../components/Pill';
import QuizPlayer from '../../components/QuizPlayer';
import { LanguageContext } from '../../components/RichText/material';
import ScoreCard from '../../components/ScoreCard';
import Screen from '../../components/Screen';
import StepCounter from '../../components/StepCounter';
import { useLocalQuery } from '../../hooks/queries/useApiQuery';
import { useAccount, useRecords } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import type { Sitting } from '../../offline/sitting';
import { recordReview } from '../../services/learning';

function DoneButton(): ReactNode {
  return <Button label={useTranslation().t('common.continue')} onPress={useNavigation().goBack} />;
}

function Flashcards({ title, cards }: StudioSet): ReactNode {
  const account = useAccount();
  const [verdicts, setVerdicts] = useState<boolean[]>([]);
  const card = cards[verdicts.length];
  const judge = useAction(async (id: string, known: boolean) => {
    await recordReview(account, id, known);
    setVerdicts([...verdicts, known]);
  });

  if (!card)
    return (
      <Screen title={title} footer={<DoneButton />}>
        <ScoreCard right={verdicts.filter(Boolean).length} total={cards.length} />
      </Screen>
    );
  return (
    <Screen plain title={title} page={card.id}>
      <StepCounter index={verdicts.length} total={cards.length} />
      <FlashcardView key={card.id} card={card} onJudged={known => judge.run(card.id, known)} />
    </Screen>
  );
}

function Exercises({ id, title, questions }: StudioSet): ReactNode {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const saved = useLocalQuery([id], async () => (await drafts.get<Sitting>(id)) ?? null);
  const [choices, setChoices] = useState<number[][]>();
  const label = <Pill icon="sparkles" label={t('ai.label')} />;

  if (choices) {
    const right = questions.filter((question, index) =>
      isRight(choices[index] ?? [], question.correct),
    ).length;
    return (
      <Screen fixed title={title} footer={<DoneButton />}>
        <CorrectionList
          questions={questions}
          choices={choices}
          header={
            <ScoreCard right={right} total={questions.length}>
              {label}
            </ScoreCard>
          }
        />
      </Screen>
    );
  }
  if (saved.data === undefined)
    return (
      <Screen title={title}>
        <Loaded query={saved} />
      </Screen>
    );
  return (
    <QuizPlayer
      quiz={{ id, title, questions, lessonId: null }}
      version={1}
      saved={saved.data ?? undefined}
      onSubmit={sitting => drafts.remove([id]).then(() => setChoices(sitting.choices))}
    >
      {label}
    </QuizPlayer>
  );
}

export default function StudioSetScreen({ route }: ScreenProps<'StudioSet'>): ReactNode {
  const set = useRecords('studioSets')[route.params.id];
  return (
    set && (
      <LanguageContext value={set.language}>
        {set.kind === 'flashcards' ? <Flashcards {...set} /> : <Exercises {...set} />}
      </LanguageContext>
    )
  );
}
