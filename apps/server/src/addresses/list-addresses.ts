import { sql } from 'kysely';
import { PAGE_LIMIT, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';
import { selectAddresses } from './select-addresses';

export const listAddresses: Handler<'listAddresses'> = async (
  { db, caller },
  { search, cursor },
) => {
  let book = selectAddresses(db, caller.userId).where('inBook', '=', sql.lit(true));
  for (const word of search.toLowerCase().match(/\S+/g) ?? []) {
    book = book.where(sql<boolean>`strpos(search_text, ${word}) > 0`);
  }
  if (cursor) {
    book = book.where(sql<boolean>`(is_own, saved_at, id) < (
      select is_own, saved_at, id from addresses where id = ${cursor} and user_id = ${caller.userId}
    )`);
  }
  const rows = await book
    .orderBy('isOwn', 'desc')
    .orderBy('savedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  return toPage(rows, (last) => last.id);
};
