import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quiz } from '../../../contract/api/modules';
import { useAccount } from '../../hooks/useAccount';
import { showFailure, useAction } from '../../hooks/useAction';
import { beginSitting, withAnswer, withThinkingTime, type Sitting } from '../../offline/sitting';
import { saveSitting } from '../../services/learning';
import Pager from '../Pager';
import QuestionView from '../QuestionView';
import Screen from '../Screen';
import StepCounter from '../StepCounter';

interface Props extends PropsWithChildren {
  quiz: Quiz;
  version: number;
  saved?: Sitting;
  onSubmit(sitting: Sitting): Promise<void>;
}

/** One question at a time. Every tap is saved on the phone. */
export default function QuizPlayer({ quiz, version, saved, onSubmit, children }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { clock } = account;
  const [sitting, setSitting] = useState(() => saved ?? beginSitting(quiz, version, clock.now()));
  const submit = useAction(() => onSubmit(withThinkingTime(sitting, clock.now())));

  function change(next: Sitting): void {
    const timed = withThinkingTime(next, clock.now());
    setSitting(timed);
    saveSitting(account, timed).catch(showFailure);
  }

  const { index } = sitting;
  const question = quiz.questions[index];
  const choices = sitting.choices[index] ?? [];
  const forward =
    index < quiz.questions.length - 1
      ? { label: t('common.next'), onPress: () => change({ ...sitting, index: index + 1 }) }
      : { label: t('learning.quiz.submit'), onPress: submit.run, busy: submit.busy };
  return (
    <Screen
      plain
      title={quiz.title}
      page={index}
      footer={
        <Pager
          onPrevious={index > 0 ? () => change({ ...sitting, index: index - 1 }) : undefined}
          forward={{ ...forward, disabled: choices.length === 0 }}
        />
      }
    >
      <StepCounter index={index} total={quiz.questions.length} />
      {question && (
        <QuestionView
          question={question}
          choices={choices}
          onChange={picked => change(withAnswer(sitting, picked, clock.now()))}
        />
      )}
      {children}
    </Screen>
  );
}
