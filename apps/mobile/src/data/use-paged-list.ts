import type { Input, Output, Problem } from '@huoyuan/contract/calls';
import type { EndpointName } from '@huoyuan/contract/endpoints';
import { infiniteQueryOptions, noop, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { joinPages, type Page, Pager, type Row, type Span } from './pager';
import { valueOf } from './queries';
import { useLastingError } from './use-lasting-error';
import { type LoadOptions, useQueryOptions } from './use-query-options';
import { useUserScope } from './user-scope';

type PagedName = { [Name in EndpointName]: Output<Name> extends Page ? Name : never }[EndpointName];
type ItemOf<Name extends PagedName> =
  Output<Name> extends Page<infer Item extends Row> ? Item : never;

export interface Paged<Item, Failure, First = unknown> {
  /** Of every page so far. `undefined` until the first has come. */
  items: Item[] | undefined;
  /** How many of them there are before the pages below her that have yet to catch up. */
  reach: number;
  /** For what a reply holds besides its items, such as a total. */
  firstPage: First | undefined;
  /** Why the latest fetch failed. */
  problem: Failure | undefined;
  fetching: boolean;
  hasMore: boolean;
  loadMore: () => void;
  /** Says which rows are in sight. A refresh fetches only the pages near them. */
  see: (rows: Span) => void;
  /** Repeats the fetch that failed. */
  retry: () => Promise<unknown>;
  /** Starts again from the first page. */
  refresh: () => Promise<unknown>;
}

interface Holdable {
  /** Takes the pages in hand as current, and calls off the fetch that would replace them. */
  hold: () => void;
}

interface ListOptions<Item> extends LoadOptions {
  /** Rows that a button outside the list works on are kept as current as those in sight. */
  isActedOn?: (item: Item, place: number) => boolean;
}

/** The pages of a list, kept fresh while its screen is in view. `<PagedList>` draws it. */
export function usePagedList<Name extends PagedName>(
  name: Name,
  input: Omit<Input<Name>, 'cursor'>,
  { isActedOn, ...options }: ListOptions<ItemOf<Name>> = {},
): Paged<ItemOf<Name>, Problem<Name>, Output<Name>> & Holdable {
  const { api, queries } = useUserScope();
  const [pager] = useState(() => new Pager());
  const pages = infiniteQueryOptions({
    ...useQueryOptions(options),
    queryKey: [name, 'list', input],
    ...pager.paging(async (cursor) => {
      const reply = await api(name, { ...input, cursor } as Input<Name>);
      return valueOf(reply) as Page<ItemOf<Name>>;
    }),
  });
  const query = useInfiniteQuery(pages);
  const { data, fetchNextPage } = query;
  const error = useLastingError(query, options);

  // Where rows have gone, pages that were far off come near without any scrolling.
  useEffect(() => void pager.catchUp(query));

  // The wish for a page is remembered, because it must wait for any refresh that comes between.
  const [wantedCursor, setWantedCursor] = useState<string | null>();
  const nextCursor = data?.pages.at(-1)?.nextCursor;
  const isDue =
    query.hasNextPage && nextCursor === wantedCursor && !query.isFetching && !query.isError;
  useEffect(() => {
    if (isDue) void fetchNextPage();
  }, [isDue, wantedCursor, query.dataUpdatedAt, fetchNextPage]);

  const joined = data && joinPages(data.pages);
  return {
    items: joined?.rows,
    reach: joined?.reach ?? 0,
    firstPage: data?.pages[0] as Output<Name> | undefined,
    problem: error?.problem as Problem<Name> | undefined,
    fetching: query.isFetching,
    hasMore: query.hasNextPage,
    loadMore: () => setWantedCursor(nextCursor),
    see({ first, last }) {
      const places = [first, last];
      if (isActedOn) joined?.rows.forEach((row, at) => isActedOn(row, at) && places.push(at));
      pager.see({ first: Math.min(...places), last: Math.max(...places) });
      void pager.catchUp(query);
    },
    retry: () => (query.isFetchNextPageError ? fetchNextPage() : query.refetch()),
    hold() {
      if (!data) return;
      void queries.cancelQueries({ queryKey: pages.queryKey, exact: true });
      queries.setQueryData(pages.queryKey, (held) => held);
    },
    async refresh() {
      await queries.cancelQueries({ queryKey: pages.queryKey, exact: true });
      pager.restart();
      // A failure reaches the screen as `problem`, and leaves the pages as they were.
      await queries.infiniteQuery({ ...pages, pages: 1, staleTime: 0 }).catch(noop);
    },
  };
}
