import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitLesson } from '../../../contract/rules/markup';
import { quizIdOf } from '../../../contract/rules/outline';
import Button from '../../components/Button';
import Listen from '../../components/Listen';
import Loaded from '../../components/Loaded';
import { MaterialContext } from '../../components/RichText/material';
import Screen from '../../components/Screen';
import { useLesson } from '../../hooks/queries/useModules';
import { useAccount, useRecords } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { completeLesson } from '../../services/learning';
import { showToast } from '../../store/toast';
import LessonBody, { boxTitle } from './LessonBody';

export default function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { lessonId } = route.params;
  const query = useLesson(lessonId);
  const finished = useRecords('completions')[lessonId];
  const complete = useAction(async () => {
    await completeLesson(account, lessonId);
    showToast(t('learning.lesson.completed'));
  });

  if (!query.data)
    return (
      <Screen title={t('learning.lesson.title')}>
        <Loaded query={query} />
      </Screen>
    );
  const { part: lesson, material } = query.data;
  return (
    <MaterialContext value={material}>
      <Screen
        plain
        fixed
        title={t('learning.lesson.place', {
          number: lesson.order,
          total: material.module.lessonCount,
        })}
        footer={
          finished ? (
            <Button
              look="success"
              icon="listChecks"
              label={t('learning.lesson.takeQuiz')}
              onPress={() => navigation.replace('Quiz', { quizId: quizIdOf(lessonId) })}
            />
          ) : (
            <Button
              icon="check"
              label={t('learning.lesson.markComplete')}
              busy={complete.busy}
              onPress={complete.run}
            />
          )
        }
      >
        <Listen
          docked
          parts={[
            lesson.title,
            ...splitLesson(lesson.bodyMarkdown).flatMap(({ box, markdown }) => [
              box ? boxTitle(box, material.module.language) : '',
              markdown,
            ]),
          ]}
        />
        <LessonBody lesson={lesson} language={material.module.language} />
      </Screen>
    </MaterialContext>
  );
}
