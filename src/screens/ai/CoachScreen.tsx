import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { nextCrossroads } from '../../../contract/rules/interests';
import ChatView from '../../components/ChatView';
import Composer from '../../components/ChatView/Composer';
import CostSheet from '../../components/CostSheet';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import ReportSheet from '../../components/ReportSheet';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useCoach } from '../../hooks/useCoach';
import { useOnline } from '../../hooks/usePhone';
import type { ScreenProps } from '../../navigation/routes';
import CoachTurn from './CoachTurn';

function Starters({ onAsk }: { onAsk(question: string): void }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const stage =
    user.role === 'parent' ? 'parent' : user.lmdLevel ? 'student' : nextCrossroads(user);
  const questions = (['a', 'b', 'c'] as const).map(key => t(`ai.coach.starters.${stage}.${key}`));
  return (
    <Section title={t('ai.coach.welcome')} hint={t('ai.coach.scope')}>
      <Rows>
        {questions.map(question => (
          <Row key={question} icon="sparkles" title={question} onPress={() => onAsk(question)} />
        ))}
      </Rows>
    </Section>
  );
}

export default function CoachScreen({ navigation }: ScreenProps<'Coach'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { turns, allowance, loadOlder, draft, setDraft, ask, quote, dropQuote } = useCoach();
  const [reportedId, setReportedId] = useState<string>();
  const focused = useIsFocused();
  const online = useOnline();

  return (
    <Screen
      plain
      fixed
      title={t('ai.coach.title')}
      actions={
        <IconButton
          icon="headset"
          label={t('chat.support')}
          onPress={() => navigation.navigate('Thread')}
        />
      }
    >
      <ChatView
        query={turns}
        onTopReached={loadOlder}
        welcome={<Starters onAsk={question => ask.run(question, 0)} />}
        composer={
          <>
            {online && <Notice tone="danger" message={ask.problem} />}
            {online && allowance && !ask.problem && (
              <Text variant="tag" color="muted" centered>
                {allowance.available
                  ? t('ai.coach.freeLeft', { count: allowance.freeLeft })
                  : t('errors.ai_unavailable')}
              </Text>
            )}
            <Composer
              label={t('ai.coach.yourQuestion')}
              text={draft}
              busy={ask.busy}
              onChange={setDraft}
              onSend={() => ask.run(draft.trim(), 0)}
            />
          </>
        }
      >
        {turn => <CoachTurn turn={turn} onReport={() => setReportedId(turn.id)} />}
      </ChatView>
      {quote && focused && !reportedId && (
        <CostSheet
          item={t('ai.coach.beyondCap')}
          cost={quote.cost}
          onConfirm={async cost => ask.run(quote.question, cost)}
          onClose={dropQuote}
        />
      )}
      {reportedId && (
        <ReportSheet
          kind="answer"
          onReport={reason =>
            api.call('POST /coach/answers/:id/report', {
              params: { id: reportedId },
              body: { reason },
            })
          }
          onClose={() => setReportedId(undefined)}
        />
      )}
    </Screen>
  );
}
