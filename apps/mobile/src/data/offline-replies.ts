import { isUndecided } from '@huoyuan/contract/calls';
import type { Endpoint } from '@huoyuan/contract/endpoint';
import { endpoints } from '@huoyuan/contract/endpoints';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { Unsubscribe } from '../ports/signals';
import type { QueryKey } from './queries';
import type { UserStorage } from './user-storage';

const MAX_KEPT = { resource: 100, list: 12 };
const MAX_KEPT_PAGES = 5;

const keptSchema = z.object({ updatedAt: z.number(), data: z.unknown() });

/**
 * Keeps the replies of `offline` queries on the phone. Each is read back only when its query is
 * first used, so that the start pays for Home's alone.
 */
export function keepOfflineReplies(queries: QueryClient, storage: UserStorage): Unsubscribe {
  const times = new Map<string, number>();

  function timeOf(key: string): number {
    const time = times.get(key) ?? storage.read(key, keptSchema)?.updatedAt ?? 0;
    times.set(key, time);
    return time;
  }

  function forget(key: string): void {
    times.delete(key);
    void storage.remove(key);
  }

  /** A reply that today's contract no longer accepts is dropped. */
  function restore(key: string, query: Query): void {
    const reply = storage.read(key, keptSchema);
    if (!reply) return;
    const { data, updatedAt: dataUpdatedAt } = reply;
    if (!schemaOf(query.queryKey).safeParse(data).success) return forget(key);
    query.setState({ data, dataUpdatedAt, status: 'success', isInvalidated: true });
  }

  function keep(key: string, { queryKey, state }: Query): void {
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

  return queries.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    const key = folderOf(query.queryKey) + query.queryHash;
    if (event.type === 'added') restore(key, query);
    if (event.type !== 'updated' || !query.meta?.offline) return;
    const { error } = query.state;
    if (event.action.type === 'success' && !isPastKeptPages(query)) keep(key, query);
    else if (error && !isUndecided(error.problem)) forget(key);
  });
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
