import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Reply } from '../../contract/api';
import type { Exchange } from '../../contract/api/ai';
import { hasCode } from '../../contract/errors';
import { askCoach } from '../services/ai';
import { narrow, type Loading } from './queries/loading';
import { useApiList, useApiQuery } from './queries/useApiQuery';
import { useAccount } from './useAccount';
import { showFailure, useAction, type Action } from './useAction';
import { useAnnouncement } from './useAnnouncement';
import { useDraft } from './useDraft';

/** An exchange, or a question whose answer is still being written. */
export type Turn = Pick<Exchange, 'id' | 'question' | 'answer'> & Partial<Exchange>;

interface Coach {
  /** Oldest first. */
  turns: Loading<Turn[]>;
  allowance?: Reply<'GET /coach/allowance'>;
  loadOlder(): void;
  draft: string;
  setDraft(text: string): void;
  ask: Action<[question: string, expectedCost: number]>;
  /** A question that turned out to cost something, and waits for the user's word. */
  quote?: { question: string; cost: number };
  dropQuote(): void;
}

function newPrice(error: unknown): number | undefined {
  return hasCode(error, 'price_changed') ? Number(error.details?.cost) : undefined;
}

export function useCoach(): Coach {
  const account = useAccount();
  const navigation = useNavigation();
  const history = useApiList('GET /coach/history', { query: {} }, { keep: true, staleTime: 0 });
  const allowance = useApiQuery('GET /coach/allowance', {}, { staleTime: 0 }).data;
  // A sent question stays saved until it is answered, while the next one can already be typed.
  const [sent, setSent] = useDraft('coach-sent');
  const [typed, setTyped] = useDraft('coach');
  const [answered, setAnswered] = useState<Exchange[]>([]);
  const [writing, setWriting] = useState<Turn>();
  const [quote, setQuote] = useState<Coach['quote']>();
  useAnnouncement(answered.at(-1)?.answer);
  const draft = writing ? typed : [sent, typed].filter(Boolean).join('\n');

  // Every question is first offered as free, so that a call for help never meets a price.
  const ask = useAction(async (question: string, expectedCost: number) => {
    const show = (answer: string): void => setWriting({ id: 'writing', question, answer });
    const isDraft = question === draft.trim();
    if (isDraft) {
      setSent(question);
      setTyped('');
    }
    show('');
    try {
      const exchanged = await askCoach(account, question, expectedCost, show).catch(
        (error: unknown) => {
          // Midnight has passed since the price was shown.
          if (newPrice(error) === 0) return askCoach(account, question, 0, show);
          throw error;
        },
      );
      setAnswered(earlier => [...earlier, exchanged]);
      if (isDraft || question === sent) setSent('');
    } catch (error) {
      const cost = newPrice(error);
      if (cost) return setQuote({ question, cost });
      account.sync.soon();
      if (!navigation.isFocused()) showFailure(error);
      throw error;
    } finally {
      setWriting(undefined);
    }
  }, 'inline');

  const recent = writing ? [...answered, writing] : answered;
  // A new answer shows even when the history hasn't loaded.
  const known = history.data ?? (recent.length > 0 ? [] : undefined);
  return {
    turns: narrow({ ...history, data: known }, past => [
      ...past.filter(({ id }) => !recent.some(turn => turn.id === id)).reverse(),
      ...recent,
    ]),
    loadOlder() {
      if (history.hasNextPage) void history.fetchNextPage({ cancelRefetch: false });
    },
    setDraft(text) {
      setTyped(text);
      if (sent && !writing) setSent('');
    },
    dropQuote: () => setQuote(undefined),
    draft,
    allowance,
    ask,
    quote,
  };
}
