import { PAGE_SIZE } from '@huoyuan/contract/fields';

/** One row more than a page tells whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Makes a page of rows that were fetched with `PAGE_LIMIT`. */
export function toPage<Row>(rows: Row[], cursorOf: (last: Row) => string): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > PAGE_SIZE ? cursorOf(last) : null };
}
