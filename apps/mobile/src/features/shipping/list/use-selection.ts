import { idsOf } from '@huoyuan/domain/collections';
import { useCallback, useState } from 'react';

export interface Selection {
  ids: string[];
  /** What a bulk action takes: the selected orders or, with none selected, all that are to ship. */
  batch: { orderIds?: string[] };
  toggle: (id: string) => void;
  /** Drops the orders that have left the list, which could no longer be unticked. */
  keepOnly: (listed: { id: string }[]) => void;
  clear: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<string[]>([]);
  const keepOnly = useCallback((listed: { id: string }[]) => {
    const present = new Set(idsOf(listed));
    setIds((now) => now.filter((id) => present.has(id)));
  }, []);

  return {
    ids,
    batch: ids.length > 0 ? { orderIds: ids } : {},
    toggle: (id) =>
      setIds((now) => (now.includes(id) ? now.filter((other) => other !== id) : [...now, id])),
    keepOnly,
    clear: () => setIds([]),
  };
}
