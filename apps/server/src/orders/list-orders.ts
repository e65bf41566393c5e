import { BUYER_STAGE_STATES } from '@huoyuan/domain/buyer-orders';
import { toPage } from '../database/paging';
import type { Handler, Reading, Reply } from '../kernel/handler';
import type { OrderRow } from '../shipping/merchant-orders';
import { findOrders, newestOrders } from './find-orders';
import { ownOrders } from './own-orders';
import { presentOwnOrders } from './present-orders';

async function presentPage(reading: Reading, rows: OrderRow[]): Promise<Reply<'listOrders'>> {
  const page = toPage(rows, (last) => last.id);
  return { ...page, items: await presentOwnOrders(reading, page.items) };
}

export const listOrders: Handler<'listOrders'> = async (context, { stage, cursor }) => {
  const all = ownOrders(context.db, context.caller.userId);
  const wanted = stage ? all.where('state', 'in', BUYER_STAGE_STATES[stage]) : all;
  return presentPage(context, await newestOrders(wanted, cursor));
};

export const searchOrders: Handler<'searchOrders'> = async (context, search) => {
  const all = ownOrders(context.db, context.caller.userId);
  return presentPage(context, await findOrders(all, { ...search, bySender: false }));
};
