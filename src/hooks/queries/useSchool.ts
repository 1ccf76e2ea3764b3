import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Reply } from '../../../contract/api';
import type { LinkedChild, SchoolLink, StudentRecords } from '../../../contract/api/school';
import { MINUTE, SECOND } from '../../../contract/time';
import { useAccount } from '../useAccount';
import { useInterval } from '../useInterval';
import { usePhone } from '../usePhone';
import { narrow, type Loading } from './loading';
import { useApiQuery, useRefetchOnFocus } from './useApiQuery';
import { keptPath } from './useFile';

const PENDING_CHECK = 20 * SECOND;

type SchoolLinks = Reply<'GET /school-links'> & { etag?: string };

function fileKeysOf(students: { records?: StudentRecords }[] = []): string[] {
  return students
    .flatMap(({ records }) => records ?? [])
    .flatMap(({ reportCards, documents, card }) => [
      ...reportCards,
      ...documents,
      { fileKey: card?.photoKey },
    ])
    .flatMap(({ fileKey }) => fileKey ?? []);
}

/** Kept on the phone. A file leaves it with the last record that names it. */
export function useSchoolLinks(staleTime: number = 10 * MINUTE): UseQueryResult<SchoolLinks> {
  const account = useAccount();
  const { files } = usePhone().device;
  return useQuery({
    queryKey: ['GET /school-links', {}],
    async queryFn({ client, queryKey }) {
      const held = client.getQueryData<SchoolLinks>(queryKey);
      const links = await account.api.revalidate('GET /school-links', {}, held);
      const named = fileKeysOf(links.items);
      const gone = fileKeysOf(held?.items).filter(key => !named.includes(key));
      for (const key of gone) await files.remove(keptPath(account, key));
      return links;
    },
    meta: { keep: true },
    gcTime: Infinity,
    staleTime,
  });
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

/** The child whose records name this file. */
export function useChildWithFile(fileKey: string): Loading<LinkedChild> {
  return narrow(useChildren(), children =>
    children.find(child => fileKeysOf([child]).includes(fileKey)),
  );
}

export function useDocuments(): UseQueryResult<Reply<'GET /documents'>> {
  return useApiQuery('GET /documents', {}, { keep: true });
}
