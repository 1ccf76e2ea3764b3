import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Figures from '../../components/Figures';
import Loaded from '../../components/Loaded';
import Notice from '../../components/Notice';
import RichText from '../../components/RichText';
import { MaterialContext } from '../../components/RichText/material';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useLocalQuery } from '../../hooks/queries/useApiQuery';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useReopenAfterRestart } from '../../navigation/reopening';
import type { ScreenProps } from '../../navigation/routes';
import { allowedMinutes } from '../../offline/paper';
import { openQuiz, type OpenQuiz } from '../../services/learning';
import PaperView from './PaperView';

function Instructions({ quiz, material }: OpenQuiz): ReactNode {
  const { t } = useTranslation();
  const { exams } = useAccount();
  const { a11y } = useUser();
  const minutes = allowedMinutes(quiz.paper?.minutes ?? 0, a11y);
  const begin = useAction(() => exams.begin(quiz, material.module.version, minutes));
  return (
    <Screen
      title={quiz.title}
      footer={<Button icon="timer" label={t('exam.begin')} busy={begin.busy} onPress={begin.run} />}
    >
      <Card>
        <Figures
          figures={[
            {
              icon: 'timer',
              tone: 'warning',
              value: minutes,
              label: t(a11y.extraTime ? 'exam.minutesExtended' : 'exam.minutes'),
            },
            {
              icon: 'listChecks',
              tone: 'info',
              value: quiz.questions.length,
              label: t('exam.questions'),
            },
          ]}
        />
      </Card>
      <Section title={t('exam.instructions')}>
        <Card>
          <RichText>{quiz.paper?.instructions ?? ''}</RichText>
        </Card>
        <Notice message={t('exam.rules')} />
      </Section>
    </Screen>
  );
}

export default function ExamScreen({ route, navigation }: ScreenProps<'Exam'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { quizId } = route.params;
  const paper = useStore(account.exams.state, papers => papers[quizId]);
  const query = useLocalQuery([route.key], () => openQuiz(account, quizId, paper));
  // Kept in the route, so that an app reopened after the deadline still finds the result.
  const { attemptId } = route.params;
  useReopenAfterRestart();
  useEffect(() => {
    if (paper && !attemptId) navigation.setParams({ attemptId: paper.id });
    if (!paper && attemptId) navigation.replace('Result', { attemptId });
  }, [paper, attemptId, navigation]);

  if (!query.data)
    return (
      <Screen title={t('exam.title')}>
        <Loaded query={query} />
      </Screen>
    );
  return (
    <MaterialContext value={query.data.material}>
      {paper ? (
        <PaperView paper={paper} quiz={query.data.quiz} />
      ) : (
        !attemptId && <Instructions {...query.data} />
      )}
    </MaterialContext>
  );
}
