import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { hasCode, isPassing } from '../../contract/errors';
import { HOUR, MINUTE } from '../../contract/time';
import type { LocalStore } from '../offline/localStore';
import { inBackground } from '../utils/inBackground';

interface KeptQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** One user's server data. Queries with `meta.keep` also survive a restart. */
export function createQueryClient(kept: LocalStore): QueryClient {
  const queryCache = new QueryCache({
    onSuccess(data, { meta, queryKey, queryHash, state }) {
      if (meta?.keep)
        inBackground(kept.set({ [queryHash]: { queryKey, data, updatedAt: state.dataUpdatedAt } }));
    },
    onError(error, query) {
      // Old data stands in for a failed connection, never for a refusal.
      if (isPassing(error)) return;
      query.setState({ data: undefined });
      inBackground(kept.remove([query.queryHash]));
    },
  });

  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        staleTime: 10 * MINUTE,
        gcTime: HOUR,
        networkMode: 'always',
        retry: (failures, error) =>
          failures < 2 && hasCode(error, 'unexpected', 'database_unavailable'),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export async function restoreQueries(client: QueryClient, kept: LocalStore): Promise<void> {
  for (const { queryKey, data, updatedAt } of await kept.values<KeptQuery>()) {
    client.getQueryCache().build(client, { queryKey, gcTime: Infinity });
    // A date that has since been turned back would otherwise keep it fresh for ever.
    client.setQueryData(queryKey, data, { updatedAt: updatedAt > Date.now() ? 0 : updatedAt });
  }
}
