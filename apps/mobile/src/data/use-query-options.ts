import { useIsFocused } from '../navigation/focus';
import type { Upkeep } from './queries';

export interface LoadOptions extends Upkeep {
  /** False holds the fetch back, as while a search has no keyword. */
  enabled?: boolean;
  /** Fetches again this often while the screen is in view. */
  pollMs?: number;
}

interface SharedQueryOptions {
  enabled: boolean;
  staleTime: number;
  refetchInterval: number | undefined;
  meta: Upkeep;
}

/** What a resource and a paged list have in common, in TanStack Query's terms. */
export function useQueryOptions({
  enabled = true,
  pollMs,
  ...upkeep
}: LoadOptions): SharedQueryOptions {
  const focused = useIsFocused();
  return {
    // A covered screen keeps its data without fetching, and catches up when it is back in view.
    enabled: enabled && focused,
    staleTime: upkeep.steady ? Infinity : 0,
    refetchInterval: pollMs,
    meta: upkeep,
  };
}
