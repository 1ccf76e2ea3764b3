import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Operator } from '../../../contract/api/service';
import { usePhone } from '../usePhone';

/** Who runs the service. It needs no sign-in. */
export function useOperator(): UseQueryResult<Operator> {
  const { api, queries } = usePhone();
  return useQuery(
    { queryKey: ['GET /operator'], queryFn: () => api.call('GET /operator', {}) },
    queries,
  );
}
