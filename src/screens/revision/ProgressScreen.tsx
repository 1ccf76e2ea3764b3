import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPaperId, moduleIdOf } from '../../../contract/rules/outline';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Figures from '../../components/Figures';
import MarksChart from '../../components/MarksChart';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useRecords } from '../../hooks/useAccount';
import { useAttempts, useStudiedModuleIds } from '../../hooks/useProgress';
import { useKnowledge } from '../../hooks/useRevision';
import type { ScreenProps } from '../../navigation/routes';
import ModuleMastery from './ModuleMastery';
import StudyCalendar from './StudyCalendar';

export default function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const knowledge = useKnowledge();
  const attempts = useAttempts();
  const completions = Object.values(useRecords('completions'));
  const reviews = Object.values(useRecords('reviews'));
  const mocks = attempts
    .map(({ quizId }) => quizId)
    .filter(isPaperId)
    .map(moduleIdOf);
  const moduleIds = useStudiedModuleIds().filter(id => !mocks.includes(id));
  const times = [
    ...attempts.map(done => done.submittedAt),
    ...completions.map(done => done.completedAt),
    ...reviews.map(done => done.reviewedAt),
  ];
  const studied = new Set(times.map(knowledge.dayAt));

  return (
    <Screen title={t('revision.progress.title')}>
      {studied.size === 0 ? (
        <EmptyState
          icon="chartLine"
          title={t('learning.attempts.none')}
          hint={t('revision.progress.noneHint')}
          action={{
            label: t('home.catalogue.open'),
            onPress: () => navigation.navigate('Catalogue'),
          }}
        />
      ) : (
        <>
          <Card>
            <Figures
              figures={[
                {
                  icon: 'calendarCheck',
                  tone: 'success',
                  value: studied.size,
                  label: t('revision.progress.days', { count: studied.size }),
                },
                {
                  icon: 'bookOpen',
                  tone: 'info',
                  value: completions.length,
                  label: t('revision.progress.lessons', { count: completions.length }),
                },
              ]}
            />
            <StudyCalendar studied={studied} today={knowledge.today} />
          </Card>
          <Rows>
            <Row
              icon="notebookPen"
              tone="danger"
              title={t('revision.notebook.title')}
              onPress={() => navigation.navigate('Mistakes')}
            />
            <Row
              icon="history"
              tone="info"
              title={t('learning.attempts.title')}
              onPress={() => navigation.navigate('Attempts', {})}
            />
          </Rows>
          {moduleIds.length > 0 && (
            <Section
              title={t('revision.progress.mastery')}
              hint={t('revision.progress.masteryHint')}
            >
              {moduleIds.map(moduleId => (
                <ModuleMastery key={moduleId} moduleId={moduleId} knowledge={knowledge} />
              ))}
            </Section>
          )}
          {attempts.length > 0 && <MarksChart attempts={attempts} />}
        </>
      )}
    </Screen>
  );
}
