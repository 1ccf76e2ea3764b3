import type { UseQueryResult } from '@tanstack/react-query';
import type { Reply } from '../../../contract/api';
import { useApiQuery } from './useApiQuery';

export function useProfiles(): UseQueryResult<Reply<'GET /profiles'>> {
  return useApiQuery('GET /profiles', {}, { staleTime: 0 });
}

export function useSignIns(): UseQueryResult<Reply<'GET /me/sessions'>> {
  return useApiQuery('GET /me/sessions', {}, { staleTime: 0 });
}
