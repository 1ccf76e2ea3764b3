import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Attempt } from '../../../contract/api/learning';
import { moduleIdOf } from '../../../contract/rules/outline';
import EmptyState from '../../components/EmptyState';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import { useScrollProps } from '../../components/Screen/useScrollProps';
import { useModuleOutline } from '../../hooks/queries/useModules';
import { useAttempts } from '../../hooks/useProgress';
import { details, formatDateTime, formatDuration } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';

function AttemptRow({ id, quizId, score, answers, submittedAt, durationSec }: Attempt): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quiz = useModuleOutline(moduleIdOf(quizId))?.quizzes.find(listed => listed.id === quizId);
  return (
    <Rows>
      <Row
        title={quiz?.title ?? t('learning.quiz.title')}
        detail={details(formatDateTime(submittedAt), formatDuration(durationSec))}
        value={
          <Pill
            tone={score * 2 >= answers.length ? 'success' : 'warning'}
            label={`${score}/${answers.length}`}
          />
        }
        onPress={() => navigation.navigate('Result', { attemptId: id })}
      />
    </Rows>
  );
}

export default function AttemptsScreen({ route }: ScreenProps<'Attempts'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen fixed title={t('learning.attempts.title')}>
      <FlatList
        {...useScrollProps('sm')}
        data={useAttempts(route.params.moduleId)}
        renderItem={({ item }) => <AttemptRow {...item} />}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title={t('learning.attempts.none')}
            hint={t('learning.attempts.noneHint')}
          />
        }
      />
    </Screen>
  );
}
