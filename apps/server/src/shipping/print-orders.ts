import type { EncodedFile } from '@huoyuan/contract/fields';
import { groupBy, lookUpById, unique } from '@huoyuan/domain/collections';
import { merchantMay } from '@huoyuan/domain/shipping-stages';
import { MINUTE } from '@huoyuan/domain/time';
import type { Db } from '../database/database';
import type { Handler, RefusalOf } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';
import { isRefusal, refuse } from '../kernel/refusal';
import { transact, type Work } from '../kernel/work';
import { loadOrderLines, type OrderRow } from '../order-state/order-rows';
import { acceptNew } from './accept-orders';
import { dueFirst, fetchIds, lockBatch } from './batches';
import { writeCarrierSheet } from './carrier-sheet';
import { writeLabels } from './labels/write-labels';
import { printoutName, type Waybill, waybillSchema } from './waybill';

/** A large file takes seconds of a processor. Labels printed one by one are not limited. */
const LARGE_PRINTOUT = 100;
const LARGE_PRINTOUTS: RateLimit = { name: 'printout', max: 30, windowMs: 10 * MINUTE };

async function toWaybills(db: Db, orders: OrderRow[]): Promise<Waybill[]> {
  const lines = groupBy(await loadOrderLines(db, orders), (line) => line.orderId);
  return orders.map((order) =>
    waybillSchema.parse({
      number: order.number,
      recipient: order.addressSnapshot,
      sender: { name: order.senderName, phone: order.senderPhone },
      items: lines.get(order.id),
      carrier: order.carrier,
      trackingNo: order.trackingNo,
    }),
  );
}

/** A buyer may change her address until the order is accepted, so what is printed is accepted too. */
async function takeWaybills(
  work: Work,
  merchantId: string,
  orderIds: string[] | undefined,
): Promise<Waybill[] | RefusalOf<'exportOrders'>> {
  const ids = unique(orderIds ?? (await fetchIds(dueFirst(work.db, merchantId))));
  const locked = await lockBatch(work.db, merchantId, ids);
  if (!locked) return refuse('notFound');

  const orders = ids.map(lookUpById(locked)).filter((order) => merchantMay('print', order));
  if (orders.length === 0) return refuse('nothingToShip');
  const limited =
    orders.length >= LARGE_PRINTOUT && (await spendAllowance(work, LARGE_PRINTOUTS, merchantId));
  if (limited) return limited;

  await acceptNew(work, orders);
  return toWaybills(work.db, orders);
}

function printWith(
  kind: string,
  write: (name: string, waybills: Waybill[]) => Promise<EncodedFile>,
): Handler<'exportOrders'> & Handler<'printLabels'> {
  return async (context, { orderIds }) => {
    const waybills = await transact(context, (work) =>
      takeWaybills(work, context.caller.merchantId, orderIds),
    );
    if (isRefusal(waybills)) return waybills;

    const name = printoutName(kind, context.clock.now());
    return { file: await write(name, waybills), orderCount: waybills.length };
  };
}

export const exportOrders = printWith('orders', writeCarrierSheet);
export const printLabels = printWith('labels', writeLabels);
