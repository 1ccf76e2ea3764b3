import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../../contract/api/learning';
import type { Quiz } from '../../../contract/api/modules';
import { isPaperId } from '../../../contract/rules/outline';
import Button from '../../components/Button';
import MarksChart from '../../components/MarksChart';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Section from '../../components/Section';
import { useAttempts } from '../../hooks/useProgress';

const WEAKEST_SHOWN = 5;

/** A mock exam's result by topic, the weakest first, and the marks before it. */
export default function PaperBreakdown({
  quiz,
  attempt,
}: {
  quiz: Quiz;
  attempt: Attempt;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [extended, setExtended] = useState(false);
  const papers = useAttempts().filter(({ quizId }) => isPaperId(quizId));
  const topics = Object.entries(quiz.paper?.topics ?? {})
    .map(([lessonId, title]) => {
      const answers = attempt.answers.filter(
        (_, index) => quiz.questions[index]?.lessonId === lessonId,
      );
      return {
        lessonId,
        title,
        total: answers.length,
        right: answers.filter(answer => answer.right).length,
      };
    })
    .sort((a, b) => a.right / a.total - b.right / b.total);

  return (
    <>
      <Section title={t('exam.byTopic')} hint={t('exam.byTopicHint')}>
        <Rows>
          {topics
            .slice(0, extended ? undefined : WEAKEST_SHOWN)
            .map(({ lessonId, title, right, total }) => (
              <Row
                key={lessonId}
                title={title}
                value={
                  <Pill
                    tone={right === total ? 'success' : 'warning'}
                    label={`${right}/${total}`}
                  />
                }
                onPress={() => navigation.navigate('Lesson', { lessonId })}
              />
            ))}
          {!extended && topics.length > WEAKEST_SHOWN && (
            <Button look="plain" label={t('common.more')} onPress={() => setExtended(true)} />
          )}
        </Rows>
      </Section>
      <MarksChart attempts={papers} />
    </>
  );
}
