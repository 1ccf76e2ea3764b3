import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../../contract/api/learning';
import type { Quiz } from '../../../contract/api/modules';
import { hasCode } from '../../../contract/errors';
import { isPaperId, moduleIdOf } from '../../../contract/rules/outline';
import Button from '../../components/Button';
import CorrectionList from '../../components/CorrectionList';
import Loaded from '../../components/Loaded';
import { markOf, PRACTICE_SCALE } from '../../components/MarksChart';
import Notice from '../../components/Notice';
import { MaterialContext } from '../../components/RichText/material';
import ScoreCard from '../../components/ScoreCard';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useLocalQuery } from '../../hooks/queries/useApiQuery';
import { useAccount, useOutbox, useRecords } from '../../hooks/useAccount';
import { formatNumber } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import PaperBreakdown from './PaperBreakdown';

function Result({
  attempt,
  navigation,
}: { attempt: Attempt } & Pick<ScreenProps<'Result'>, 'navigation'>): ReactNode {
  const { t } = useTranslation();
  const { library, downloader } = useAccount();
  const { id, quizId, version, score, answers } = attempt;
  const isPaper = isPaperId(quizId);
  const unsent = useOutbox().some(item => item.id === id);
  const query = useLocalQuery([quizId, version], async () => {
    await downloader.open(moduleIdOf(quizId));
    return library.read<Quiz>(quizId, version);
  });

  return (
    <MaterialContext value={query.data?.material}>
      <Screen
        fixed
        title={t('learning.result.title')}
        footer={<Button label={t('common.continue')} onPress={navigation.goBack} />}
      >
        <CorrectionList
          questions={query.data?.part.questions ?? []}
          choices={answers.map(answer => answer.choices)}
          header={
            <Stack gap="lg">
              <ScoreCard
                right={score}
                total={answers.length}
                mark={isPaper ? `${formatNumber(markOf(attempt))}/${PRACTICE_SCALE}` : undefined}
              >
                {isPaper && (
                  <Text variant="caption" centered>
                    {t('exam.practiceMark')}
                  </Text>
                )}
                <Notice
                  tone={unsent ? 'info' : 'success'}
                  message={t(unsent ? 'learning.result.unsent' : 'learning.result.sent')}
                />
                <Button
                  small
                  look="outline"
                  icon="rotateCcw"
                  label={t('learning.result.retry')}
                  onPress={() => navigation.replace(isPaper ? 'Exam' : 'Quiz', { quizId })}
                />
              </ScoreCard>
              {isPaper && query.data && <PaperBreakdown quiz={query.data.part} attempt={attempt} />}
              {hasCode(query.error, 'not_found') ? (
                <Notice message={t('learning.result.olderVersion')} />
              ) : (
                <Loaded query={query} />
              )}
            </Stack>
          }
        />
      </Screen>
    </MaterialContext>
  );
}

export default function ResultScreen({ route, navigation }: ScreenProps<'Result'>): ReactNode {
  const { t } = useTranslation();
  const attempt = useRecords('attempts')[route.params.attemptId];
  if (attempt) return <Result attempt={attempt} navigation={navigation} />;
  return (
    <Screen title={t('learning.result.title')}>
      <Notice tone="danger" message={t('me.unsent.refused', { count: 1 })}>
        <Button
          small
          look="outline"
          label={t('me.unsent.title')}
          onPress={() => navigation.replace('UnsentWork')}
        />
      </Notice>
    </Screen>
  );
}
