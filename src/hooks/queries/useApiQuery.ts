import { useFocusEffect } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Input, Reply, RouteName } from '../../../contract/api';
import { useAccount } from '../useAccount';

interface Options {
  /** Keeps the reply on the phone, to be shown without a connection. */
  keep?: boolean;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
}

function queryOptions({ keep, ...options }: Options): object {
  return keep ? { ...options, meta: { keep }, gcTime: Infinity } : options;
}

/** Queries are keyed by route name, which is what `account.refresh` takes. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  options: Options = {},
): UseQueryResult<Reply<Name>> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [name, input],
    queryFn: ({ client, queryKey }) => api.revalidate(name, input, client.getQueryData(queryKey)),
    ...queryOptions(options),
  });
}

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
  etag?: string;
}
type ItemOf<Name extends RouteName> = Reply<Name> extends Page<infer Item> ? Item : never;
export type ListQuery<Item> = UseInfiniteQueryResult<Item[]>;

function allItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(page => page.items);
}

/** A paged route as one list that grows. */
export function useApiList<Name extends RouteName>(
  name: Name,
  input: Input<Name> & { query: object },
  options: Options = {},
): ListQuery<ItemOf<Name>> {
  type Listed = Page<ItemOf<Name>>;
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [name, input],
    queryFn({ client, queryKey, pageParam: cursor }) {
      const held = cursor
        ? undefined
        : client.getQueryData<{ pages: Listed[] }>(queryKey)?.pages[0];
      return api.revalidate(
        name,
        { ...input, query: { ...input.query, cursor } },
        held,
      ) as Promise<Listed>;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Listed) => page.nextCursor,
    select: allItems<ItemOf<Name>>,
    ...queryOptions(options),
  });
}

/** Reads from the phone itself, afresh each time that a screen opens. */
export function useLocalQuery<Data>(
  key: unknown[],
  read: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({ queryKey: ['local', ...key], queryFn: read, staleTime: Infinity, gcTime: 0 });
}

/** Asks again whenever the screen comes into view. */
export function useRefetchOnFocus<Query extends Pick<UseQueryResult, 'refetch'>>(
  query: Query,
): Query {
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}
