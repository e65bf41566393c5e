import { isUndecided } from '@huoyuan/contract/calls';
import type { Endpoint } from '@huoyuan/contract/endpoint';
import { endpointNames, endpoints } from '@huoyuan/contract/endpoints';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { Unsubscribe } from '../ports/signals';
import type { QueryKey } from './queries';
import type { UserStorage } from './user-storage';

const PREFIX = 'reply/';
const MAX_KEPT = { resource: 100, list: 12 };
const MAX_KEPT_PAGES = 5;

const keptSchema = z.object({
  queryKey: z.tuple([z.enum(endpointNames), z.enum(['resource', 'list']), z.unknown()]),
  updatedAt: z.number(),
  data: z.unknown(),
});

/** Fills the cache with the replies kept on the phone, and keeps those of `offline` queries. */
export function keepOfflineReplies(queries: QueryClient, storage: UserStorage): Unsubscribe {
  /** Storage keys, oldest first. Lists count apart, so that no run of products pushes a feed out. */
  const kept = { resource: new Set<string>(), list: new Set<string>() };

  for (const { key, queryKey, data, updatedAt } of readReplies(storage)) {
    kept[queryKey[1]].add(key);
    // An unwatched query is otherwise dropped within minutes, long before she opens it.
    const query = queries.getQueryCache().build(queries, { queryKey, gcTime: Infinity });
    query.setData(data, { updatedAt, manual: true });
    query.invalidate();
  }

  function keep({ queryKey, queryHash, state }: Query): void {
    const [, shape] = queryKey;
    const key = PREFIX + queryHash;
    const data = shape === 'list' ? firstPages(state.data as InfiniteData<unknown>) : state.data;
    void storage.write(key, { queryKey, data, updatedAt: state.dataUpdatedAt });

    kept[shape].delete(key);
    kept[shape].add(key);
    for (const oldest of [...kept[shape]].slice(0, -MAX_KEPT[shape])) forget(shape, oldest);
  }

  function forget(shape: QueryKey[1], key: string): void {
    kept[shape].delete(key);
    void storage.remove(key);
    queries.removeQueries({
      predicate: (query) => PREFIX + query.queryHash === key && query.getObserversCount() === 0,
    });
  }

  return queries.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (event.type !== 'updated' || !query.meta?.offline) return;
    const { error } = query.state;
    if (event.action.type === 'success') keep(query);
    else if (error && !isUndecided(error.problem))
      forget(query.queryKey[1], PREFIX + query.queryHash);
  });
}

function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_KEPT_PAGES), pageParams: pageParams.slice(0, MAX_KEPT_PAGES) };
}

/** Oldest first. A reply that today's contract no longer accepts is dropped. */
function readReplies(storage: UserStorage): (z.output<typeof keptSchema> & { key: string })[] {
  return storage
    .keys()
    .filter((key) => key.startsWith(PREFIX))
    .flatMap((key) => {
      const reply = storage.read(key, keptSchema);
      if (reply && schemaOf(reply.queryKey).safeParse(reply.data).success) return { ...reply, key };
      void storage.remove(key);
      return [];
    })
    .sort((a, b) => a.updatedAt - b.updatedAt);
}

function schemaOf([name, shape]: QueryKey): z.ZodType {
  const { output }: Endpoint = endpoints[name];
  return shape === 'list' ? z.object({ pages: z.array(output) }) : output;
}
