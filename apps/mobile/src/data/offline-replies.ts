import { isUndecided } from '@huoyuan/contract/calls';
import type { Endpoint } from '@huoyuan/contract/endpoint';
import { endpoints } from '@huoyuan/contract/endpoints';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { ForegroundPort, Unsubscribe } from '../ports/signals';
import type { QueryKey } from './queries';
import type { UserStorage } from './user-storage';

const MAX_KEPT = { resource: 100, list: 12 };
const MAX_KEPT_PAGES = 5;
/** Edits this close together are stored once, since storing a long cart holds up the next tap. */
const LULL_MS = 2000;

type Reply = Pick<Query, 'queryKey' | 'state'>;

const keptSchema = z.object({ updatedAt: z.number(), data: z.unknown() });

/**
 * Keeps the replies of `offline` queries on the phone. Each is read back only when its query is
 * first used, so that the start pays for Home's alone. A fetched reply is stored at once; the app's
 * own edits of it are stored after a lull, or when she leaves the app.
 */
export function keepOfflineReplies(
  queries: QueryClient,
  storage: UserStorage,
  foreground: ForegroundPort,
): Unsubscribe {
  const times = new Map<string, number>();
  const edited = new Map<string, Reply>();
  let lull: ReturnType<typeof setTimeout> | undefined;

  function timeOf(key: string): number {
    const time = times.get(key) ?? storage.read(key, keptSchema)?.updatedAt ?? 0;
    times.set(key, time);
    return time;
  }

  function forget(key: string): void {
    times.delete(key);
    edited.delete(key);
    void storage.remove(key);
  }

  /** A reply that today's contract no longer accepts is dropped. */
  function restore(key: string, query: Query): void {
    if (edited.has(key)) keepEdited();
    const reply = storage.read(key, keptSchema);
    if (!reply) return;
    const { data, updatedAt: dataUpdatedAt } = reply;
    if (!schemaOf(query.queryKey).safeParse(data).success) return forget(key);
    query.setState({ data, dataUpdatedAt, status: 'success', isInvalidated: true });
  }

  function keep(key: string, { queryKey, state }: Reply): void {
    edited.delete(key);
    const [, shape] = queryKey;
    const data = shape === 'list' ? firstPages(state.data as InfiniteData<unknown>) : state.data;
    void storage.write(key, { data, updatedAt: state.dataUpdatedAt });
    times.set(key, state.dataUpdatedAt);

    // Lists count apart, so that no run of products pushes a feed out.
    const alike = storage.keys().filter((other) => other.startsWith(folderOf(queryKey)));
    if (alike.length <= MAX_KEPT[shape]) return;
    const oldestFirst = alike
      .filter((other) => other !== key)
      .sort((a, b) => timeOf(a) - timeOf(b));
    oldestFirst.slice(0, alike.length - MAX_KEPT[shape]).forEach(forget);
  }

  function keepEdited(): void {
    clearTimeout(lull);
    edited.forEach((reply, key) => keep(key, reply));
  }

  function keepAfterLull(key: string, { queryKey, state }: Reply): void {
    edited.set(key, { queryKey, state });
    clearTimeout(lull);
    lull = setTimeout(keepEdited, LULL_MS);
  }

  const stopFollowingForeground = foreground.subscribe((active) => {
    if (!active) keepEdited();
  });
  const stopFollowingCache = queries.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    const key = folderOf(query.queryKey) + query.queryHash;
    if (event.type === 'added') restore(key, query);
    if (event.type !== 'updated' || !query.meta?.offline) return;
    const { error } = query.state;
    if (event.action.type === 'success' && !isPastKeptPages(query)) {
      // In the background, the app may be stopped before any timer fires.
      if (event.action.manual && foreground.isActive()) keepAfterLull(key, query);
      else keep(key, query);
    } else if (error && !isUndecided(error.problem)) {
      forget(key);
    }
  });

  return () => {
    stopFollowingCache();
    stopFollowingForeground();
    clearTimeout(lull);
  };
}

function folderOf([, shape]: QueryKey): string {
  return `reply/${shape}/`;
}

function isPastKeptPages({ state }: Query): boolean {
  const isNextPage = state.fetchMeta?.fetchMore !== undefined;
  return isNextPage && (state.data as InfiniteData<unknown>).pages.length > MAX_KEPT_PAGES;
}

function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_KEPT_PAGES), pageParams: pageParams.slice(0, MAX_KEPT_PAGES) };
}

function schemaOf([name, shape]: QueryKey): z.ZodType {
  const { output }: Endpoint = endpoints[name];
  return shape === 'list' ? z.object({ pages: z.array(output) }) : output;
}
