import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Reply } from '../../../contract/api';
import type { LinkedChild, SchoolLink } from '../../../contract/api/school';
import { SECOND } from '../../../contract/time';
import { useInterval } from '../useInterval';
import { narrow, type Loading } from './loading';
import { useApiQuery, useRefetchOnFocus } from './useApiQuery';

const PENDING_CHECK = 20 * SECOND;

export function useSchoolLinks(): UseQueryResult<Reply<'GET /school-links'>> {
  return useApiQuery('GET /school-links', {}, { keep: true });
}

export function useSchoolLink(id: string): Loading<SchoolLink> {
  return narrow(useSchoolLinks(), ({ items }) => items.find(link => link.id === id));
}

/** Asks again each time the screen is seen, and now and then while the school has yet to answer. */
export function useWatchedSchoolLinks(): ReturnType<typeof useSchoolLinks> {
  const links = useRefetchOnFocus(useSchoolLinks());
  const waiting = useIsFocused() && links.data?.items.some(link => link.status === 'pending');
  useInterval(() => waiting && void links.refetch(), PENDING_CHECK);
  return links;
}

/** A parent's phone keeps no copy, and shows nothing that the server hasn't just allowed. */
export function useChildren(): Loading<LinkedChild[]> {
  const { data, error, refetch } = useRefetchOnFocus(
    useApiQuery('GET /children', {}, { staleTime: 0, gcTime: 0 }),
  );
  return { data: error ? undefined : data?.items, error, refetch };
}

export function useChild(id: string): Loading<LinkedChild> {
  return narrow(useChildren(), children => children.find(child => child.id === id));
}

export function useDocuments(): UseQueryResult<Reply<'GET /documents'>> {
  return useApiQuery('GET /documents', {}, { keep: true });
}
