import type { ReactNode } from 'react';
import FailureState from '../FailureState';
import Skeleton from '../Skeleton';

export interface Loading<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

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
