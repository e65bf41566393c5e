import type { Output, Problem, Result } from '@huoyuan/contract/calls';
import type { EndpointName } from '@huoyuan/contract/endpoints';
import type { PushEvent } from '@huoyuan/contract/socket';
import { type Query, QueryClient } from '@tanstack/react-query';

/** How a query is kept fresh, besides being fetched whenever its screen comes into view. */
export type Upkeep = {
  /** Keeps the reply on the phone, to be shown after a start without a connection. */
  offline?: boolean;
  /** For a feed that must not move under her finger: it is fetched again only when asked to. */
  steady?: boolean;
  /** The push events that outdate it. */
  refreshOn?: readonly PushEvent['type'][];
};

export type QueryKey = readonly [name: EndpointName, shape: 'resource' | 'list', input: unknown];

/** TanStack Query takes failures as exceptions, so a problem travels inside one. */
class ProblemError extends Error {
  readonly problem: Problem<EndpointName>;

  constructor(problem: Problem<EndpointName>) {
    super(problem.message);
    this.problem = problem;
  }
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ProblemError;
    queryKey: QueryKey;
    queryMeta: Upkeep;
  }
}

export function valueOf<Name extends EndpointName>(result: Result<Name>): Output<Name> {
  if (result.ok) return result.value;
  throw new ProblemError(result.problem);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The contract's client has already retried.
        retry: false,
        // Offline, a query fails and offers Retry. A paused one would show its skeleton for ever.
        networkMode: 'always',
        refetchOnReconnect: true,
      },
    },
  });
}

/** Outdates the named queries, or else all but the steady ones. Those in view fetch at once. */
export function refreshQueries(queries: QueryClient, names?: readonly EndpointName[]): void {
  void outdate(queries, ({ queryKey: [name], meta }) => names?.includes(name) ?? !meta?.steady);
}

/**
 * Gives the push listener that refreshes queries. Events that come during a refresh share the next
 * one: if each restarted the fetch, a busy shop's list would never arrive.
 */
export function refresherOnPush(queries: QueryClient): (event: PushEvent) => void {
  const due = new Set<PushEvent['type']>();
  let lastRefresh = Promise.resolve();

  function refreshDue(): Promise<void> {
    const types = new Set(due);
    due.clear();
    // Events are lost while the socket is down, so `ready` counts as every one of them.
    const happened = (type: PushEvent['type']): boolean => types.has(type) || types.has('ready');
    return outdate(queries, ({ meta }) => meta?.refreshOn?.some(happened) ?? false);
  }

  return ({ type }) => {
    if (due.size === 0) lastRefresh = lastRefresh.then(refreshDue);
    due.add(type);
  };
}

async function outdate(queries: QueryClient, predicate: (query: Query) => boolean): Promise<void> {
  // A first load that is under way may have read the old state, and invalidating leaves it running.
  await queries.cancelQueries({ predicate });
  await queries.invalidateQueries({ predicate });
}
