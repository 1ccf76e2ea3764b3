import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quiz } from '../../../contract/api/modules';
import { MINUTE, SECOND } from '../../../contract/time';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Pager from '../../components/Pager';
import QuestionView from '../../components/QuestionView';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import StepCounter from '../../components/StepCounter';
import Text from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { showFailure } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCountdown, formatDuration } from '../../i18n/format';
import { timeLeft, type Paper } from '../../offline/paper';
import { withAnswer } from '../../offline/sitting';
import QuestionGrid from './QuestionGrid';

const LAST_MINUTES = 5;

function Timer({ paper }: { paper: Paper }): ReactNode {
  const { t } = useTranslation();
  const left = timeLeft(paper);
  const pressing = left <= LAST_MINUTES * MINUTE;
  useAnnouncement(pressing ? t('exam.lastMinutes') : undefined);
  return (
    <Stack
      row
      gap="xs"
      accessible
      role="timer"
      aria-label={t('exam.timeLeft', { time: formatDuration(Math.ceil(left / SECOND)) })}
    >
      <Icon name={pressing ? 'alarmClock' : 'timer'} color={pressing ? 'danger' : 'text'} />
      <Text variant="heading" color={pressing ? 'danger' : 'text'}>
        {formatCountdown(left)}
      </Text>
    </Stack>
  );
}

export default function PaperView({ paper, quiz }: { paper: Paper; quiz: Quiz }): ReactNode {
  const { t } = useTranslation();
  const { exams, clock } = useAccount();
  const [surveying, setSurveying] = useState(false);
  const change = (edit: (current: Paper) => Paper): void =>
    void exams.change(quiz.id, edit).catch(showFailure);

  function goTo(index: number): void {
    setSurveying(false);
    change(current => ({ ...current, index }));
  }

  const { index, flagged } = paper;
  const question = quiz.questions[index];
  const isFlagged = flagged.includes(index);
  const forward =
    index < quiz.questions.length - 1
      ? { label: t('common.next'), onPress: () => goTo(index + 1) }
      : { label: t('exam.finish'), onPress: () => setSurveying(true) };
  return (
    <Screen
      plain
      page={index}
      title={<Timer paper={paper} />}
      actions={
        <>
          <IconButton
            icon="flag"
            filled={isFlagged}
            label={t(isFlagged ? 'exam.unflag' : 'exam.flag')}
            onPress={() =>
              change(current => ({
                ...current,
                flagged: isFlagged ? flagged.filter(other => other !== index) : [...flagged, index],
              }))
            }
          />
          <IconButton icon="layoutGrid" label={t('exam.grid')} onPress={() => setSurveying(true)} />
        </>
      }
      footer={
        <Pager onPrevious={index > 0 ? () => goTo(index - 1) : undefined} forward={forward} />
      }
    >
      <StepCounter index={index} total={quiz.questions.length} />
      {question && (
        <QuestionView
          question={question}
          choices={paper.choices[index] ?? []}
          onChange={choices => change(current => withAnswer(current, choices, clock.now()))}
        />
      )}
      {surveying && (
        <QuestionGrid paper={paper} onPick={goTo} onClose={() => setSurveying(false)} />
      )}
    </Screen>
  );
}
