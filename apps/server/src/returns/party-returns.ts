import { type Party, type ReturnAction, returnActions } from '@huoyuan/domain/return-actions';
import type { Db } from '../database/database';
import type { Caller, Reading, RefusalOf } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import { type LockedOrder, lockOrders } from '../order-state/lock-orders';
import type { OrderRow } from '../order-state/order-rows';
import { ownOrders } from '../orders/own-orders';
import { ordersOf } from '../shipping/merchant-orders';
import type { ReturnRow } from './tables';

export interface LockedReturn {
  order: LockedOrder;
  request: ReturnRow;
}

export function partyOf({ merchantId }: Caller): Party {
  return merchantId ? 'merchant' : 'buyer';
}

/** An order that the caller bought or sold. */
export function findPartyOrder(
  { db, caller: { userId, merchantId } }: Pick<Reading, 'db'> & { caller: Caller },
  orderId: string,
): Promise<OrderRow | undefined> {
  const orders = merchantId ? ordersOf(db, merchantId) : ownOrders(db, userId);
  return orders.selectAll().where('id', '=', orderId).executeTakeFirst();
}

export function findReturn(db: Db, id: string): Promise<ReturnRow | undefined> {
  return db.selectFrom('returnRequests').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Newest first. */
export function returnsOfOrder(db: Db, orderId: string): Promise<ReturnRow[]> {
  return db
    .selectFrom('returnRequests')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('id', 'desc')
    .execute();
}

/** Locks a request's order, and reads the request again once nobody else can change it. */
export async function lockReturn(
  { db }: Work,
  returnId: string,
  owner: { buyerId?: string; sellerId?: string } = {},
): Promise<LockedReturn | undefined> {
  const found = await findReturn(db, returnId);
  const [order] = found ? await lockOrders(db, { ids: [found.orderId], ...owner }) : [];
  const request = order && (await findReturn(db, returnId));
  return request && { order, request };
}

/** Locks one of the caller's requests, and refuses unless it allows her the action now. */
export async function lockPartyReturn(
  work: Work & { caller: Caller },
  returnId: string,
  action: ReturnAction,
): Promise<LockedReturn | RefusalOf<'approveReturn'>> {
  const { userId, merchantId } = work.caller;
  const owner = merchantId ? { sellerId: merchantId } : { buyerId: userId };
  const locked = await lockReturn(work, returnId, owner);
  if (!locked) return refuse('notFound');
  const verdict = returnActions(locked.request, partyOf(work.caller), work.now)[action];
  return verdict === 'allowed' ? locked : refuse('returnMoved', { reason: verdict });
}
