import { PAGE_SIZE } from '@huoyuan/contract/fields';
import { type Expression, type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import type { Db } from './database';

/** One row more than a page tells whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The next rows after a cursor, newest first by a column of ids. Give them to `toPage`. */
export function newestFirst<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  idColumn: StringReference<Schema, From>,
  cursor: string | undefined,
): SelectQueryBuilder<Schema, From, Row> {
  const id = sql.ref<string>(idColumn);
  return (cursor ? query.where(id, '<', cursor) : query).orderBy(id, 'desc').limit(PAGE_LIMIT);
}

/** Makes a page of rows that were fetched with `PAGE_LIMIT`. */
export function toPage<Row>(rows: Row[], cursorOf: (last: Row) => string): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > PAGE_SIZE ? cursorOf(last) : null };
}

/**
 * Merges pages that are each in the order of their ids. An index on `(owner, state, id)` has that
 * order for one state only. Asked for several at once, the planner may walk all the owner's rows.
 */
export async function mergePages<Row extends { id: string }>(
  db: Db,
  pages: Expression<Row>[],
  direction: 'asc' | 'desc',
): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select * from (${sql.join(pages, sql` union all `)}) as pages
    order by id ${sql.raw(direction)} limit ${PAGE_LIMIT}
  `.execute(db);
  return rows;
}
