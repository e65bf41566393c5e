import type { OrderActor } from '@huoyuan/domain/order-states';
import { canMoveReturn, holdsStock, type ReturnMove } from '@huoyuan/domain/returns';
import { updateRows } from '../database/rows';
import type { Work } from '../kernel/work';
import { refundOrders } from '../refunds/owe-refunds';
import { type MovedUnits, reserveStock, settleStock } from '../stock/move-stock';
import { offeredSkus } from './offered-skus';
import type { LockedReturn } from './party-returns';
import { entering, recordSteps, tellOthers } from './return-effects';
import type { ReturnRow } from './tables';

type Changes = Partial<Omit<ReturnRow, 'id' | 'state'>>;

interface Move {
  to: ReturnMove;
  by: OrderActor;
  /** The columns that change along with the state. */
  changes?: Changes;
}

export function exchangeUnits({ id, exchangeSkuId, qty }: ReturnRow): MovedUnits[] {
  return exchangeSkuId ? [{ skuId: exchangeSkuId, qty, causeId: id }] : [];
}

async function reserveExchange(work: Work, request: ReturnRow): Promise<boolean> {
  const units = exchangeUnits(request);
  const offered = await offeredSkus(
    work.db,
    units.map(({ skuId }) => skuId),
  );
  return offered.length > 0 && (await reserveStock(work, units)) === null;
}

/** Stock is settled now, so that she knows what she will get before the goods are sent back. */
async function approve(work: Work, request: ReturnRow): Promise<Changes> {
  const { returnAddress } = await work.db
    .selectFrom('merchants')
    .select('returnAddress')
    .where('id', '=', request.merchantId)
    .executeTakeFirstOrThrow();
  const isReserved = request.kind === 'exchange' && (await reserveExchange(work, request));
  return { returnAddress, kind: isReserved ? 'exchange' : 'refund' };
}

/** A merchant who refunds in place of sending says that the units are not there. */
function endOfReservation(state: ReturnMove, by: OrderActor): Parameters<typeof settleStock>[1] {
  if (state === 'exchanged') return 'consume';
  return state === 'refunded' && by === 'merchant' ? 'write_off' : 'release';
}

/**
 * The one place where a request's state changes, with all that follows for stock, money, the order
 * and the inbox. Callers refuse what may not happen, so an illegal move here is a bug.
 */
export async function moveReturn(
  work: Work,
  locked: LockedReturn,
  { to, by, changes }: Move,
): Promise<ReturnRow> {
  const { order, request } = locked;
  if (!canMoveReturn(request.state, to)) {
    throw new Error(`Return ${request.id} cannot move from ${request.state} to ${to}`);
  }
  const state = to === 'received' && request.kind === 'refund' ? 'refunded' : to;
  const update = {
    id: request.id,
    ...changes,
    ...(state === 'approved' && (await approve(work, request))),
    ...entering(state, order, work.now),
  };
  const moved = { ...request, ...update };

  await updateRows(work.db, 'returnRequests', [update]);
  await recordSteps(work, locked, state === to ? [to] : [to, state], by);
  const notice = moved.kind === request.kind ? (`return_${state}` as const) : 'exchange_no_stock';
  await tellOthers(work, locked, notice, by);

  if (state === 'refunded') {
    await refundOrders(work, 'return', [{ order, causeId: request.id, amount: request.amount }]);
  }
  if (holdsStock(request) && !holdsStock(moved)) {
    await settleStock(work, endOfReservation(state, by), exchangeUnits(request));
  }
  return moved;
}
