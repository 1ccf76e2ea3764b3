import type { Reply } from '../../contract/api';
import type { Exchange, StudioOrder, StudioSet } from '../../contract/api/ai';
import { Account } from './account';
import { callStreamed } from './eventStream';
import { withRequestId } from './requestId';

export async function askCoach(
  account: Account,
  text: string,
  expectedCost: number,
  onText?: (soFar: string) => void,
): Promise<Exchange> {
  const { user, freeLeft, ...answered } = await withRequestId(account, `coach ${text}`, requestId =>
    callStreamed(
      account.api,
      'POST /coach/ask',
      { body: { requestId, expectedCost, text } },
      onText,
    ),
  );
  account.queries.setQueryData<Reply<'GET /coach/allowance'>>(
    ['GET /coach/allowance', {}],
    held => held && { available: held.available, freeLeft },
  );
  await account.replica.accept({ users: [user] });
  return answered;
}

export async function orderSet(
  account: Account,
  order: StudioOrder,
  expectedCost: number,
): Promise<StudioSet> {
  const { set, user } = await withRequestId(account, `studio ${JSON.stringify(order)}`, requestId =>
    callStreamed(account.api, 'POST /studio/sets', { body: { requestId, expectedCost, order } }),
  );
  await account.replica.accept({ studioSets: [set], users: [user] });
  return set;
}
