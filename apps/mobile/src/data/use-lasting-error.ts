import { useState } from 'react';
import type { LoadOptions } from './use-query-options';

interface QueryStatus<Failure> {
  error: Failure | null;
  isPending: boolean;
  errorUpdateCount: number;
}

/** A query without data forgets its error at each fetch, so that a poll would make Retry flicker. */
export function useLastingError<Failure>(
  query: QueryStatus<Failure>,
  { pollMs }: LoadOptions,
): Failure | null {
  const { error } = query;
  const [last, setLast] = useState(error);
  if (error && error !== last) setLast(error);
  return pollMs !== undefined && query.isPending && query.errorUpdateCount > 0 ? last : error;
}
