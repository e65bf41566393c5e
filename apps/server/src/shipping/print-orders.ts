import { idsOf, lookUpById, unique } from '@huoyuan/domain/collections';
import { merchantMay } from '@huoyuan/domain/shipping-stages';
import { MINUTE } from '@huoyuan/domain/time';
import { sql } from 'kysely';
import type { Tx } from '../database/database';
import { inTurn } from '../files/in-turn';
import { readInBatches } from '../files/read-in-batches';
import type { SpooledFile } from '../files/spool-file';
import type { Handler, RefusalOf } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';
import { isRefusal, refuse } from '../kernel/refusal';
import { transact, type Work } from '../kernel/work';
import { acceptNew } from './accept-orders';
import { dueFirst, fetchIds, lockBatch } from './batches';
import { writeCarrierSheet } from './carrier-sheet';
import { writeLabels } from './labels/write-labels';
import { printoutName, type Waybill, waybillSchema } from './waybill';

/** A large file takes seconds of a processor. Labels printed one by one are not limited. */
const LARGE_PRINTOUT = 100;
const LARGE_PRINTOUTS: RateLimit = { name: 'printout', max: 30, windowMs: 10 * MINUTE };

/** In the order of the ids. */
async function loadWaybills(db: Tx, orderIds: string[]): Promise<Waybill[]> {
  const rows = sql`
    select number, carrier, tracking_no, address_snapshot as recipient,
      json_build_object('name', sender_name, 'phone', sender_phone) as sender,
      (
        select json_agg(json_build_object('title', title, 'variant', variant, 'qty', qty) order by id)
        from order_lines where order_id = orders.id
      ) as items
    from unnest(${orderIds}::uuid[]) with ordinality as wanted (id, place) join orders using (id)
    order by place
  `;
  const waybills: Waybill[] = [];
  for await (const row of readInBatches(db, rows)) waybills.push(waybillSchema.parse(row));
  return waybills;
}

/** A buyer may change her address until the order is accepted, so what is printed is accepted too. */
async function takeWaybills(
  work: Work,
  merchantId: string,
  ids: string[],
): Promise<Waybill[] | RefusalOf<'exportOrders'>> {
  const locked = await lockBatch(work.db, merchantId, ids);
  if (!locked) return refuse('notFound');

  const orders = ids.map(lookUpById(locked)).filter((order) => merchantMay('print', order));
  if (orders.length === 0) return refuse('nothingToShip');
  const limited =
    orders.length >= LARGE_PRINTOUT && (await spendAllowance(work, LARGE_PRINTOUTS, merchantId));
  if (limited) return limited;

  await acceptNew(work, orders);
  return loadWaybills(work.db, idsOf(orders));
}

function printWith(
  kind: string,
  write: (name: string, waybills: Waybill[]) => Promise<SpooledFile>,
): Handler<'exportOrders'> & Handler<'printLabels'> {
  return async (context, { orderIds }) => {
    const { merchantId } = context.caller;
    const ids = unique(orderIds ?? (await fetchIds(dueFirst(context.db, merchantId))));

    async function print(): ReturnType<Handler<'exportOrders'>> {
      const waybills = await transact(context, (work) => takeWaybills(work, merchantId, ids));
      if (isRefusal(waybills)) return waybills;
      const file = await write(printoutName(kind, context.clock.now()), waybills);
      return { file, orderCount: waybills.length };
    }
    return ids.length < LARGE_PRINTOUT ? print() : inTurn(merchantId, print);
  };
}

export const exportOrders = printWith('orders', writeCarrierSheet);
export const printLabels = printWith('labels', writeLabels);
