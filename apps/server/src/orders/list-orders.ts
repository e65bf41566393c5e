import { BUYER_STAGE_STATES } from '@huoyuan/domain/buyer-orders';
import { mergePages, newestFirst, toPage } from '../database/paging';
import { literals } from '../database/rows';
import type { Handler, Reading, Reply } from '../kernel/handler';
import type { OrderRow } from '../order-state/order-rows';
import { findOrders, newestOrders } from './find-orders';
import { ownOrders } from './own-orders';
import { presentOwnOrders } from './present-orders';

async function presentPage(reading: Reading, rows: OrderRow[]): Promise<Reply<'listOrders'>> {
  const page = toPage(rows, (last) => last.id);
  return { ...page, items: await presentOwnOrders(reading, page.items) };
}

export const listOrders: Handler<'listOrders'> = async (context, { stage, cursor }) => {
  const all = ownOrders(context.db, context.caller.userId);
  if (!stage) return presentPage(context, await newestOrders(all, cursor));

  const pages = literals(BUYER_STAGE_STATES[stage]).map((state) =>
    newestFirst(all.selectAll().where('state', '=', state), 'id', cursor),
  );
  return presentPage(context, await mergePages(context.db, pages, 'desc'));
};

export const searchOrders: Handler<'searchOrders'> = async (context, search) => {
  const all = ownOrders(context.db, context.caller.userId);
  return presentPage(context, await findOrders(all, { ...search, bySender: false }));
};
