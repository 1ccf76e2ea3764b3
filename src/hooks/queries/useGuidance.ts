import type { UseQueryResult } from '@tanstack/react-query';
import type { Reply } from '../../../contract/api';
import type { Opportunity, OpportunityFilter } from '../../../contract/api/guidance';
import { DAY } from '../../../contract/time';
import { useUser } from '../useAccount';
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery';

export function useTracks(staleTime: number = DAY): UseQueryResult<Reply<'GET /tracks'>> {
  return useApiQuery(
    'GET /tracks',
    { query: { language: useUser().language } },
    { keep: true, staleTime },
  );
}

export function useSectors(): UseQueryResult<Reply<'GET /sectors'>> {
  return useApiQuery('GET /sectors', { query: { language: useUser().language } }, { keep: true });
}

export function useOpportunities(filter: OpportunityFilter): ListQuery<Opportunity> {
  return useApiList(
    'GET /opportunities',
    { query: { ...filter, language: useUser().language } },
    { keep: !filter.q },
  );
}

export function useOpportunity(id: string): UseQueryResult<Reply<'GET /opportunities/:id'>> {
  return useApiQuery(
    'GET /opportunities/:id',
    { params: { id }, query: { language: useUser().language } },
    { keep: true },
  );
}
