import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../../contract/api/modules';
import { isRight } from '../../../contract/rules/grading';
import Button from '../Button';
import Callout from '../Callout';
import Listen from '../Listen';
import MistakeButton from '../MistakeButton';
import QuestionView from '../QuestionView';
import RichText from '../RichText';
import { useContentLanguage } from '../RichText/material';
import Stack from '../Stack';

const verdicts = {
  right: { tone: 'success', icon: 'circleCheck' },
  wrong: { tone: 'danger', icon: 'circleX' },
  blank: { tone: 'warning', icon: 'circleAlert' },
} as const;

/** A question with its marking, its explanation and a way back to its lesson. */
export default function Correction({
  question,
  choices,
}: {
  question: Question;
  choices: number[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useContentLanguage();
  const { lessonId } = question;
  const verdict = isRight(choices, question.correct)
    ? 'right'
    : choices.length > 0
      ? 'wrong'
      : 'blank';
  return (
    <Stack>
      <QuestionView question={question} choices={choices} />
      <Callout {...verdicts[verdict]} title={t(`learning.quiz.verdict.${verdict}`)}>
        <RichText>{question.explanation}</RichText>
        <Listen
          parts={[
            question.prompt,
            ...question.correct.map(
              option =>
                `${t('learning.quiz.option.success', { lng: language })} : ${question.options[option]}`,
            ),
            question.explanation,
          ]}
        />
      </Callout>
      {lessonId && (
        <Button
          look="plain"
          icon="bookOpen"
          label={t('learning.quiz.seeLesson')}
          onPress={() => navigation.navigate('Lesson', { lessonId })}
        />
      )}
      {lessonId && <MistakeButton subjectId={question.id} />}
    </Stack>
  );
}
