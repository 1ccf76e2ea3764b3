import type { ReactNode } from 'react';
import type { Loading } from '../../hooks/queries/loading';
import FailureState from '../FailureState';
import Skeleton from '../Skeleton';

interface Props<Data> {
  query: Loading<Data>;
  children?(data: Data): ReactNode;
}

/** Draws a query's data, or its skeleton, or why there is none. */
export default function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children?.(query.data);
  return query.error ? (
    <FailureState error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    <Skeleton />
  );
}
