import { z } from 'zod';
import { usePersisted } from '../../../data/use-persisted';

const MAX_RECENT = 12;
const keywordsSchema = z.array(z.string());

export interface Recent {
  /** Latest first. */
  keywords: string[];
  remember: (keyword: string) => void;
  replace: (keywords: string[]) => void;
}

export function useRecentSearches(): Recent {
  const [keywords = [], replace] = usePersisted('recentSearches', keywordsSchema);
  return {
    keywords,
    replace,
    remember(keyword) {
      if (keyword !== '') replace([...new Set([keyword, ...keywords])].slice(0, MAX_RECENT));
    },
  };
}
