import { useState } from 'react';
import type { Reply } from '../../contract/api';
import type { Exchange } from '../../contract/api/ai';
import { hasCode } from '../../contract/errors';
import { askCoach } from '../services/ai';
import { narrow, type Loading } from './queries/loading';
import { useApiList, useApiQuery } from './queries/useApiQuery';
import { useAccount } from './useAccount';
import { useAction, type Action } from './useAction';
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

export function useCoach(): Coach {
  const account = useAccount();
  const history = useApiList('GET /coach/history', { query: {} }, { keep: true, staleTime: 0 });
  const allowance = useApiQuery('GET /coach/allowance', {}, { staleTime: 0 }).data;
  const [draft, setDraft] = useDraft('coach');
  const [answered, setAnswered] = useState<Exchange[]>([]);
  const [writing, setWriting] = useState<Turn>();
  const [quote, setQuote] = useState<Coach['quote']>();
  useAnnouncement(answered.at(-1)?.answer);

  // Every question is first offered as free, so that a call for help never meets a price.
  const ask = useAction(async (question: string, expectedCost: number) => {
    const show = (answer: string): void => setWriting({ id: 'writing', question, answer });
    show('');
    try {
      const exchanged = await askCoach(account, question, expectedCost, show);
      setAnswered(earlier => [...earlier, exchanged]);
      if (question === draft.trim()) setDraft('');
    } catch (error) {
      if (hasCode(error, 'price_changed'))
        return setQuote({ question, cost: Number(error.details?.cost) });
      account.sync.soon();
      throw error;
    } finally {
      setWriting(undefined);
    }
  }, 'inline');

  return {
    turns: narrow(history, past => [
      ...[...past].reverse(),
      ...answered.filter(({ id }) => !past.some(known => known.id === id)),
      ...(writing ? [writing] : []),
    ]),
    loadOlder: () => void (history.hasNextPage && history.fetchNextPage({ cancelRefetch: false })),
    // The question stays saved as the draft until it is answered.
    draft: writing ? '' : draft,
    setDraft: typed => writing || setDraft(typed),
    dropQuote: () => setQuote(undefined),
    allowance,
    ask,
    quote,
  };
}
