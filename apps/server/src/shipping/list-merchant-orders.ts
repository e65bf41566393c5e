import { SEARCHED_ORDERS } from '@huoyuan/contract/endpoints/shipping';
import { tidyNumber } from '@huoyuan/domain/carriers';
import { sql, type SqlBool, type RawBuilder } from 'kysely';
import { PAGE_LIMIT, toPage } from '../database/paging';
import type { Handler, Reading, Reply } from '../kernel/handler';
import {
  type OrderQuery,
  type OrderRow,
  ordersAt,
  ordersOf,
  presentOrders,
} from './merchant-orders';

function newestFirst(orders: OrderQuery, cursor: string | undefined): OrderQuery {
  return (cursor ? orders.where('id', '<', cursor) : orders).orderBy('id', 'desc');
}

function fetchPage(orders: OrderQuery): Promise<OrderRow[]> {
  return orders.selectAll().limit(PAGE_LIMIT).execute();
}

async function presentPage(
  reading: Reading,
  rows: OrderRow[],
): Promise<Reply<'listMerchantOrders'>> {
  const { items, nextCursor } = toPage(rows, (last) => last.id);
  return { items: await presentOrders(reading, items), nextCursor };
}

export const listMerchantOrders: Handler<'listMerchantOrders'> = async (
  context,
  { stage, cursor },
) => {
  const { db, caller } = context;
  let orders = ordersAt(db, caller.merchantId, stage);
  if (stage !== 'toShip') return presentPage(context, await fetchPage(newestFirst(orders, cursor)));

  if (cursor) {
    const deadline = ordersOf(db, caller.merchantId).select('dispatchBy').where('id', '=', cursor);
    orders = orders.where(sql<SqlBool>`(dispatch_by, id) > (${deadline}, ${cursor})`);
  }
  return presentPage(context, await fetchPage(orders.orderBy('dispatchBy').orderBy('id')));
};

function mentions(word: string): RawBuilder<SqlBool> {
  return sql`(
    strpos(lower(concat_ws(' ',
      number, tracking_no, sender_name, address_snapshot->>'name', address_snapshot->>'phone'
    )), lower(${word})) > 0
    or (
      select bool_or(strpos(lower(concat_ws(' ', title, variant, item_code)), lower(${word})) > 0)
      from order_lines where order_id = orders.id
    )
  )`;
}

export const searchMerchantOrders: Handler<'searchMerchantOrders'> = async (
  context,
  { keyword, cursor },
) => {
  const all = ordersOf(context.db, context.caller.merchantId);
  const orders = newestFirst(all, cursor);

  const number = tidyNumber(keyword);
  const numbered = await fetchPage(orders.where((eb) => eb.or({ number, trackingNo: number })));
  if (numbered.length > 0) return presentPage(context, numbered);

  const tooOld = await all
    .select('id')
    .orderBy('id', 'desc')
    .offset(SEARCHED_ORDERS)
    .limit(1)
    .executeTakeFirst();
  const recent = tooOld ? orders.where('id', '>', tooOld.id) : orders;
  const matching = recent.where((eb) => eb.and(keyword.split(/\s+/).map(mentions)));
  return presentPage(context, await fetchPage(matching));
};
