import type { WithdrawalRequest } from '../../contract/api/earnings';
import { Account } from './account';
import { withRequestId } from './requestId';

export async function withdraw(
  account: Account,
  request: Omit<WithdrawalRequest, 'requestId'>,
): Promise<void> {
  await withRequestId(account, `withdraw ${JSON.stringify(request)}`, requestId =>
    account.api.call('POST /withdrawals', { body: { ...request, requestId } }),
  );
  await account.refresh('GET /referrals', 'GET /withdrawals');
}
