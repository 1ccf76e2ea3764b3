import type { UseQueryResult } from '@tanstack/react-query';
import type { Reply } from '../../../contract/api';
import type { Withdrawal } from '../../../contract/api/earnings';
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery';

/** Money is shown from the phone at once, and always checked again. */
const checked = { keep: true, staleTime: 0 };

export function useCreditHistory(): ListQuery<Reply<'GET /credits/history'>['items'][number]> {
  return useApiList('GET /credits/history', { query: {} }, checked);
}

export function useReferrals(cursor?: string): UseQueryResult<Reply<'GET /referrals'>> {
  return useApiQuery('GET /referrals', { query: { cursor } }, checked);
}

export function useWithdrawals(status?: Withdrawal['status']): ListQuery<Withdrawal> {
  return useApiList('GET /withdrawals', { query: { status } }, checked);
}
