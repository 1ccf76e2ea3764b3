import type { Reply } from '../../contract/api';
import type { Exchange, StudioOrder, StudioSet } from '../../contract/api/ai';
import { inBackground } from '../utils/inBackground';
import type { Account } from './account';
import { callStreamed } from './eventStream';
import { withRequestId } from './requestId';

export function askCoach(
  account: Account,
  text: string,
  expectedCost: number,
  onText?: (soFar: string) => void,
): Promise<Exchange> {
  return withRequestId(account, `coach ${text}`, async requestId => {
    const { user, freeLeft, ...answered } = await callStreamed(
      account.api,
      'POST /coach/ask',
      { body: { requestId, expectedCost, text } },
      onText,
    );
    account.queries.setQueryData<Reply<'GET /coach/allowance'>>(
      ['GET /coach/allowance', {}],
      held => held && { available: held.available, freeLeft },
    );
    // Keeps the answer for reading offline, and shows it on a screen that was reopened meanwhile.
    inBackground(account.refresh('GET /coach/history'));
    await account.replica.accept({ users: [user] });
    return answered;
  });
}

/** The request's id is kept until the set is saved, so a full disk can't make it cost twice. */
export function orderSet(
  account: Account,
  order: StudioOrder,
  expectedCost: number,
): Promise<StudioSet> {
  return withRequestId(account, `studio ${JSON.stringify(order)}`, async requestId => {
    const { set, user } = await callStreamed(account.api, 'POST /studio/sets', {
      body: { requestId, expectedCost, order },
    });
    await account.replica.accept({ studioSets: [set], users: [user] });
    return set;
  });
}
