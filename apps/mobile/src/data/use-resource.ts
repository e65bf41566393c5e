import { type Input, isUndecided, type Output, type Problem } from '@huoyuan/contract/calls';
import type { EndpointName } from '@huoyuan/contract/endpoints';
import { useQuery } from '@tanstack/react-query';
import { type QueryKey, valueOf } from './queries';
import { useLastingError } from './use-lasting-error';
import { type LoadOptions, useQueryOptions } from './use-query-options';
import { useUserScope } from './user-scope';

export interface Resource<Value, Failure> {
  /** The latest reply for this input. It stays when a later fetch gets no answer. */
  data: Value | undefined;
  /** Why the latest fetch failed. */
  problem: Failure | undefined;
  fetching: boolean;
  refresh: () => Promise<unknown>;
  /** Shows what a command replied with, without waiting for the next fetch. */
  set: (value: Value) => void;
}

/** The reply of a query, kept fresh while its screen is in view. `<Loaded>` draws its states. */
export function useResource<Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  options: LoadOptions = {},
): Resource<Output<Name>, Problem<Name>> {
  const { api, queries } = useUserScope();
  const queryKey: QueryKey = [name, 'resource', input];
  const query = useQuery({
    ...useQueryOptions(options),
    queryKey,
    queryFn: async () => valueOf(await api(name, input, { changes: [] })),
  });
  const { data, isFetching, refetch } = query;
  const error = useLastingError(query, options);

  return {
    data: error && !isUndecided(error.problem) ? undefined : data,
    problem: error?.problem as Problem<Name> | undefined,
    fetching: isFetching,
    refresh: refetch,
    set: (value) => queries.setQueryData<unknown>(queryKey, value),
  };
}
