import { Failure } from '../../../contract/errors';

/** As much of a query as a screen needs. */
export interface Loading<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching?: boolean;
  refetch(): Promise<unknown>;
}

/** One part of a query's data, which counts as not found once it is gone. */
export function narrow<Whole, Part>(
  { data: whole, error, isFetching, refetch }: Loading<Whole>,
  pick: (whole: Whole) => Part | undefined,
): Loading<Part> {
  const data = whole === undefined ? undefined : pick(whole);
  return {
    data,
    refetch,
    error:
      error ??
      (whole !== undefined && data === undefined && !isFetching
        ? new Failure('not_found')
        : undefined),
    isFetching,
  };
}
