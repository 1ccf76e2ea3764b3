import type { WithdrawalRequest } from '../../contract/api/earnings';
import type { Account } from './account';
import { withRequestId } from './requestId';

export async function withdraw(
  account: Account,
  request: Omit<WithdrawalRequest, 'requestId'>,
  latestId: string | undefined,
): Promise<void> {
  // Once the user has seen a withdrawal listed, asking for the same again is a new request.
  await withRequestId(account, `withdraw after ${latestId} ${JSON.stringify(request)}`, requestId =>
    account.api.call('POST /withdrawals', { body: { ...request, requestId } }),
  );
  await account.refresh('GET /referrals', 'GET /withdrawals');
}
