import {
  CancelledError,
  type InfiniteData,
  type InfiniteQueryObserverResult,
  type QueryFunction,
} from '@tanstack/react-query';
import type { QueryKey } from './queries';

/** Rows this close to those in sight are kept current too, so that they are ready when she scrolls. */
const MARGIN_ROWS = 10;
const TOP: Span = { first: 0, last: 0 };

export type Row = { id: string } | { productId: string };

export interface Page<Item = Row> {
  items: Item[];
  nextCursor: string | null;
  /** A refresh passed it over, because it was out of sight. */
  behind?: boolean;
}

/** Of rows or of pages, by their places in the list. Both ends count. */
export interface Span {
  first: number;
  last: number;
}

/** Null for the first page. */
type PageParam = { cursor: string; place: number } | null;

interface Paging<Item> {
  queryFn: QueryFunction<Page<Item>, QueryKey, PageParam>;
  initialPageParam: PageParam;
  getNextPageParam: (page: Page<Item>, pages: Page<Item>[]) => PageParam;
}

type PagesQuery = Pick<
  InfiniteQueryObserverResult<InfiniteData<Page>>,
  'data' | 'isEnabled' | 'isFetching' | 'isError' | 'refetch'
>;

/**
 * Makes a refresh cost the same however far she has scrolled. Only the pages near the rows in sight
 * are fetched. The others keep their rows, and so her place, and catch up when she comes near them.
 */
export class Pager {
  private sight = TOP;
  private catchingUp = false;

  paging<Item extends Row>(fetchPage: (cursor?: string) => Promise<Page<Item>>): Paging<Item> {
    return {
      queryFn: (context) => {
        const { client, queryKey, pageParam } = context;
        const { cursor, place = 0 } = pageParam ?? {};
        function fetchAnew(): Promise<Page<Item>> {
          // Unless its signal is read, a cancelled refresh goes on through all its pages.
          if (context.signal.aborted) throw new CancelledError();
          return fetchPage(cursor);
        }

        const { data, isInvalidated } =
          client.getQueryState<InfiniteData<Page<Item>, PageParam>>(queryKey) ?? {};
        const held = data?.pages[place];
        if (!data || !held) return fetchAnew();

        const stillFollows = data.pageParams[place]?.cursor === cursor;
        if (this.catchingUp && !isInvalidated && !held.behind && stillFollows) return held;
        const { first, last } = this.pagesNear(data.pages);
        return first <= place && place <= last ? fetchAnew() : { ...held, behind: true };
      },
      initialPageParam: null,
      getNextPageParam: ({ nextCursor }, pages) =>
        nextCursor === null ? null : { cursor: nextCursor, place: pages.length },
    };
  }

  see(rows: Span): void {
    this.sight = rows;
  }

  /** The next fetch takes the first page anew. */
  restart(): void {
    this.sight = TOP;
    this.catchingUp = false;
  }

  /** Fetches those of the pages near her that are behind. */
  async catchUp({ data, isEnabled, isFetching, isError, refetch }: PagesQuery): Promise<void> {
    if (!data || !isEnabled || isFetching || isError || this.catchingUp) return;
    const { first, last } = this.pagesNear(data.pages);
    if (!data.pages.slice(first, last + 1).some((page) => page.behind)) return;
    this.catchingUp = true;
    const caughtUp = await refetch({ cancelRefetch: false });
    this.catchingUp = false;
    // She may have scrolled on meanwhile.
    await this.catchUp(caughtUp);
  }

  private pagesNear(pages: Page[]): Span {
    const { ends } = joinPages(pages);
    function pageOf(row: number): number {
      const place = ends.findIndex((end) => row < end);
      return place === -1 ? ends.length - 1 : place;
    }
    return {
      first: pageOf(this.sight.first - MARGIN_ROWS),
      last: pageOf(this.sight.last + MARGIN_ROWS),
    };
  }
}

interface Joined<Item> {
  rows: Item[];
  /** How many rows there are up to the end of each page. */
  ends: number[];
  /** The end of the last page that is not behind. */
  reach: number;
}

const joinedPages = new WeakMap<Page[], Joined<Row>>();

/** Each row once: a page that is behind may hold one that has since moved to another. */
export function joinPages<Item extends Row>(pages: Page<Item>[]): Joined<Item> {
  const known = joinedPages.get(pages);
  if (known) return known as Joined<Item>;

  const seen = new Set<string>();
  function isNew(row: Row): boolean {
    const key = 'id' in row ? row.id : row.productId;
    return !seen.has(key) && Boolean(seen.add(key));
  }
  const mayRepeat = pages.some((page) => page.behind);
  const rows: Item[] = [];
  const ends = pages.map(({ items }) => rows.push(...(mayRepeat ? items.filter(isNew) : items)));
  const reach = ends.filter((_, place) => !pages[place]?.behind).at(-1) ?? 0;
  const joined = { rows, ends, reach };
  joinedPages.set(pages, joined);
  return joined;
}
