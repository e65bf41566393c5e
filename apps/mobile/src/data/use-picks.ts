import { useCallback, useMemo, useState } from 'react';

/** The rows that are ticked in a list. */
export interface Picks<Item> {
  /** In the order in which they were ticked. */
  items: Item[];
  /** For a list that shows its ticks only when asked: true from the first `set` or `toggle`. */
  isOpen: boolean;
  has: (item: Item) => boolean;
  toggle: (item: Item) => void;
  set: (items: Item[]) => void;
  /** Takes the rows as the list now has them. One that has left it could no longer be unticked. */
  follow: (listed: Item[]) => void;
  close: () => void;
}

function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function usePicks<Item extends { id: string }>(): Picks<Item> {
  const [picked, setPicked] = useState<Map<string, Item>>();
  const follow = useCallback(
    (listed: Item[]) =>
      setPicked((now) => (now?.size ? byId(listed.filter(({ id }) => now.has(id))) : now)),
    [],
  );

  return useMemo(
    () => ({
      items: [...(picked?.values() ?? [])],
      isOpen: picked !== undefined,
      has: ({ id }) => picked?.has(id) ?? false,
      toggle: (item) =>
        setPicked((now) => {
          const next = new Map(now);
          return next.delete(item.id) ? next : next.set(item.id, item);
        }),
      set: (items) => setPicked(byId(items)),
      follow,
      close: () => setPicked(undefined),
    }),
    [picked, follow],
  );
}
