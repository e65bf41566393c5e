import { useState } from 'react';

export interface Selection {
  ids: string[];
  /** What a bulk action takes: the selected orders or, with none selected, all that are to ship. */
  batch: { orderIds?: string[] };
  toggle: (id: string) => void;
  clear: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<string[]>([]);
  return {
    ids,
    batch: ids.length > 0 ? { orderIds: ids } : {},
    toggle: (id) =>
      setIds((now) => (now.includes(id) ? now.filter((other) => other !== id) : [...now, id])),
    clear: () => setIds([]),
  };
}
