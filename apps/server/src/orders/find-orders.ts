import { SEARCHED_ORDERS } from '@huoyuan/contract/endpoints/shipping';
import { tidyNumber } from '@huoyuan/domain/carriers';
import { normaliseLogin } from '@huoyuan/domain/login';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { newestFirst } from '../database/paging';
import type { OrderQuery, OrderRow } from '../order-state/order-rows';

// Paging and search, for a buyer's orders and a shop's alike. Give the rows to `toPage`.

export function newestOrders(orders: OrderQuery, cursor: string | undefined): Promise<OrderRow[]> {
  return newestFirst(orders.selectAll(), 'id', cursor).execute();
}

interface Search {
  keyword: string;
  cursor?: string | undefined;
  /** Not for the buyer, who is the sender of every one of her orders. */
  bySender: boolean;
}

/** A customer gives the end of her phone as "手机尾号5040". */
const ENDING_LEAD_IN = /(?:(?:手机|电话)号?码?)?尾号[是为]?[\s:：]*(?=\p{Nd})/u;

function mentions(word: string, { keyword, bySender }: Search): RawBuilder<SqlBool> {
  // Four digits alone are an ending. As any part, "0108" would find all orders of 8 January.
  const needle = /^\d{4}$/.test(keyword) ? `${word} ` : word;
  return sql`(
    strpos(lower(concat_ws(' ',
      number, tracking_no, address_snapshot->>'name', address_snapshot->>'phone',
      ${bySender ? sql`sender_name` : sql`null`}, ''
    )), lower(${needle})) > 0
    or (
      select bool_or(strpos(lower(concat_ws(' ', title, variant, item_code)), lower(${word})) > 0)
      from order_lines where order_id = orders.id
    )
  )`;
}

export async function findOrders(orders: OrderQuery, search: Search): Promise<OrderRow[]> {
  const typed = search.keyword.replace(ENDING_LEAD_IN, ' ').trim();
  const number = tidyNumber(typed);
  const withNumber = orders.where((row) => {
    const returned = row
      .selectFrom('returnRequests')
      .select('returnRequests.orderId')
      .where('returnRequests.number', '=', number);
    return row.or({ number, trackingNo: number, id: returned });
  });
  const numbered = await newestOrders(withNumber, search.cursor);
  if (numbered.length > 0) return numbered;

  const tooOld = await orders
    .select('id')
    .orderBy('id', 'desc')
    .offset(SEARCHED_ORDERS)
    .limit(1)
    .executeTakeFirst();
  const recent = tooOld ? orders.where('id', '>', tooOld.id) : orders;

  // A phone is copied from a chat with its +86, gaps and hyphens, or typed in full-width digits.
  const phone = normaliseLogin(typed);
  const isPhone = /^(\d{4}|1\d{10})$/.test(phone);
  const keyword = isPhone ? phone : typed;
  const words = keyword.split(/\s+/).map((word) => mentions(word, { ...search, keyword }));
  return newestOrders(
    recent.where((row) => row.and(words)),
    search.cursor,
  );
}
