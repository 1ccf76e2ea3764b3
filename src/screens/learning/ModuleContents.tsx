import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outline } from '../../../contract/api/modules';
import { isPaperId } from '../../../contract/rules/outline';
import Button from '../../components/Button';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Section from '../../components/Section';
import type { ModuleOutline } from '../../hooks/queries/useModules';
import { useRecords } from '../../hooks/useAccount';
import { useAttempts, useLessonProgress } from '../../hooks/useProgress';
import PaperOverview from './PaperOverview';

export default function ModuleContents({
  outline,
  locked,
}: {
  outline: ModuleOutline;
  locked?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { module, lessons, quizzes } = outline;
  const paper = quizzes.find(({ id }) => isPaperId(id));
  const completions = useRecords('completions');
  const attempts = useAttempts(module.id);
  const { done } = useLessonProgress(lessons);

  function lessonRow({ id, title }: Outline['lessons'][number], index: number): ReactNode {
    const finished = !!completions[id];
    return (
      <Row
        icon={locked ? 'lock' : finished ? 'check' : 'bookOpen'}
        tone={locked ? 'neutral' : finished ? 'success' : 'warning'}
        title={title}
        detail={t(finished ? 'learning.lessonFinished' : 'learning.lessonNumber', {
          number: index + 1,
        })}
        onPress={locked ? undefined : () => navigation.navigate('Lesson', { lessonId: id })}
      />
    );
  }

  function quizRow(lessonId: string, index: number): ReactNode {
    const quiz = quizzes.find(candidate => candidate.lessonId === lessonId);
    const latest = attempts.find(attempt => attempt.quizId === quiz?.id);
    return (
      quiz && (
        <Row
          icon="listChecks"
          tone={locked ? 'neutral' : 'info'}
          title={t('learning.quizNumber', { number: index + 1 })}
          detail={t('learning.questions', { count: quiz.questionIds.length })}
          value={latest && <Pill tone="info" label={`${latest.score}/${latest.answers.length}`} />}
          onPress={locked ? undefined : () => navigation.navigate('Quiz', { quizId: quiz.id })}
        />
      )
    );
  }

  return (
    <Section
      title={t(paper ? 'exam.title' : 'learning.contents')}
      hint={paper ? undefined : t('learning.lessonsDone', { count: done, total: lessons.length })}
    >
      {paper && <PaperOverview {...paper} />}
      {lessons.map((lesson, index) => (
        <Rows key={lesson.id}>
          {lessonRow(lesson, index)}
          {quizRow(lesson.id, index)}
        </Rows>
      ))}
      {attempts.length > 0 && (
        <Button
          look="outline"
          icon="history"
          label={t('learning.attempts.title')}
          onPress={() => navigation.navigate('Attempts', { moduleId: module.id })}
        />
      )}
    </Section>
  );
}
