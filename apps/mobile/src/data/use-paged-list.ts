import type { Input, Output, Problem } from '@huoyuan/contract/calls';
import type { EndpointName } from '@huoyuan/contract/endpoints';
import { MINUTE } from '@huoyuan/domain/time';
import {
  CancelledError,
  infiniteQueryOptions,
  noop,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { valueOf } from './queries';
import { type LoadOptions, useQueryOptions } from './use-query-options';
import { useUserScope } from './user-scope';

/**
 * A refresh fetches every loaded page in turn. Merely coming back to a list therefore waits this
 * long for each page past the first. A command or a push event still outdates it at once.
 */
const FRESH_PER_PAGE = MINUTE;

interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

type PagedName = { [Name in EndpointName]: Output<Name> extends Page ? Name : never }[EndpointName];
type ItemOf<Name extends PagedName> = Output<Name> extends Page<infer Item> ? Item : never;

export interface Paged<Item, Failure, First = unknown> {
  /** Of every page so far. `undefined` until the first has come. */
  items: Item[] | undefined;
  /** For what a reply holds besides its items, such as a total. */
  firstPage: First | undefined;
  /** Why the latest fetch failed. */
  problem: Failure | undefined;
  fetching: boolean;
  hasMore: boolean;
  loadMore: () => void;
  /** Repeats the fetch that failed. */
  retry: () => Promise<unknown>;
  /** Starts again from the first page. */
  refresh: () => Promise<unknown>;
}

interface Holdable {
  /** Takes the pages in hand as current, and calls off the fetch that would replace them. */
  hold: () => void;
}

/** The pages of a list, kept fresh while its screen is in view. `<PagedList>` draws it. */
export function usePagedList<Name extends PagedName>(
  name: Name,
  input: Omit<Input<Name>, 'cursor'>,
  options: LoadOptions = {},
): Paged<ItemOf<Name>, Problem<Name>, Output<Name>> & Holdable {
  const { api, queries } = useUserScope();
  const shared = useQueryOptions(options);
  const pages = infiniteQueryOptions({
    ...shared,
    queryKey: [name, 'list', input],
    queryFn: async ({ pageParam, signal }) => {
      // Unless its signal is read, a cancelled refresh goes on through all its pages.
      if (signal.aborted) throw new CancelledError();
      const reply = await api(name, { ...input, cursor: pageParam ?? undefined } as Input<Name>);
      return valueOf(reply) as Page<ItemOf<Name>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: ({ state }) =>
      shared.staleTime + ((state.data?.pages.length ?? 1) - 1) * FRESH_PER_PAGE,
  });
  const query = useInfiniteQuery(pages);
  const { data, fetchNextPage } = query;

  // The wish for a page is remembered, because it must wait for any refresh that comes between.
  const [wantedCursor, setWantedCursor] = useState<string | null>();
  const nextCursor = data?.pages.at(-1)?.nextCursor;
  const isDue =
    query.hasNextPage && nextCursor === wantedCursor && !query.isFetching && !query.isError;
  useEffect(() => {
    if (isDue) void fetchNextPage();
  }, [isDue, wantedCursor, query.dataUpdatedAt, fetchNextPage]);

  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    firstPage: data?.pages[0] as Output<Name> | undefined,
    problem: query.error?.problem as Problem<Name> | undefined,
    fetching: query.isFetching,
    hasMore: query.hasNextPage,
    loadMore: () => setWantedCursor(nextCursor),
    retry: () => (query.isFetchNextPageError ? fetchNextPage() : query.refetch()),
    hold() {
      if (!data) return;
      void queries.cancelQueries({ queryKey: pages.queryKey, exact: true });
      queries.setQueryData(pages.queryKey, (held) => held);
    },
    async refresh() {
      await queries.cancelQueries({ queryKey: pages.queryKey, exact: true });
      // A failure reaches the screen as `problem`, and leaves the pages as they were.
      await queries.infiniteQuery({ ...pages, pages: 1, staleTime: 0 }).catch(noop);
    },
  };
}
