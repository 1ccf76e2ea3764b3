import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Loaded from '../../components/Loaded';
import QuizPlayer from '../../components/QuizPlayer';
import { MaterialContext } from '../../components/RichText/material';
import Screen from '../../components/Screen';
import { useLocalQuery } from '../../hooks/queries/useApiQuery';
import { useAccount } from '../../hooks/useAccount';
import { useReopenAfterRestart } from '../../navigation/reopening';
import type { ScreenProps } from '../../navigation/routes';
import { openQuiz, submitSitting } from '../../services/learning';

export default function QuizScreen({ route, navigation }: ScreenProps<'Quiz'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { quizId } = route.params;
  const query = useLocalQuery([route.key], () => openQuiz(account, quizId));
  useReopenAfterRestart();

  if (!query.data)
    return (
      <Screen title={t('learning.quiz.title')}>
        <Loaded query={query} />
      </Screen>
    );
  const { quiz, material, saved } = query.data;
  return (
    <MaterialContext value={material}>
      <QuizPlayer
        quiz={quiz}
        version={material.module.version}
        saved={saved}
        onSubmit={async sitting => {
          await submitSitting(account, sitting, quiz);
          navigation.replace('Result', { attemptId: sitting.id });
        }}
      />
    </MaterialContext>
  );
}
