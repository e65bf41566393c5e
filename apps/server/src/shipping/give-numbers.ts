import { type Carrier, suggestCarrier } from '@huoyuan/domain/carriers';
import { lookUpById } from '@huoyuan/domain/collections';
import { judgeShipments, type ShipmentOutcome } from '@huoyuan/domain/shipments';
import { lockUser } from '../accounts/lock-user';
import { updateRows } from '../database/rows';
import type { RefusalOf } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import { shipOrders } from '../order-state/fulfil-orders';
import type { LockedOrder } from '../order-state/lock-orders';
import { tellBuyers } from '../order-state/order-effects';
import { announceChange } from './announce-change';
import { lockBatch } from './batches';
import { loadHolders, toParcel } from './parcels';

export type MerchantWork = Work & { caller: { userId: string; merchantId: string } };

interface GivenNumber {
  orderId: string;
  trackingNo: string;
  carrier: Carrier | undefined;
}

async function replaceNumbers(work: Work, orders: LockedOrder[]): Promise<void> {
  await updateRows(
    work.db,
    'orders',
    orders.map(({ id, carrier, trackingNo }) => ({ id, carrier, trackingNo })),
  );
  // She may already have sent the wrong number to her customer.
  await tellBuyers(work, 'tracking_corrected', orders);
  announceChange(work, orders);
}

/**
 * Ships the orders that can take their numbers and, when `replacing`, corrects those on their way.
 * Gives each number's outcome with its order as it was, or null where an order is not the shop's.
 */
export async function giveNumbers(
  work: MerchantWork,
  numbers: GivenNumber[],
  { replacing }: { replacing: boolean },
): Promise<{ order: LockedOrder; outcome: ShipmentOutcome }[] | null> {
  const { db, caller } = work;
  // Otherwise two imports at once could each find a number free, and give it to two recipients.
  await lockUser(db, caller.userId);
  const orders = await lockBatch(
    db,
    caller.merchantId,
    numbers.map(({ orderId }) => orderId),
  );
  if (!orders) return null;

  const orderWithId = lookUpById(orders);
  const rows = numbers.map((given) => {
    const order = orderWithId(given.orderId);
    return { ...given, order, parcel: toParcel(order) };
  });
  const judged = judgeShipments(rows, await loadHolders(work, caller.merchantId, rows), replacing);

  const numbered = (wanted: ShipmentOutcome): LockedOrder[] =>
    judged
      .filter(({ outcome }) => outcome === wanted)
      .map(({ order, trackingNo, carrier }) => ({
        ...order,
        trackingNo,
        carrier: carrier ?? suggestCarrier(trackingNo) ?? 'other',
      }));
  if (replacing) await replaceNumbers(work, numbered('replaces'));
  await shipOrders(work, numbered('ships'));
  return judged;
}

/** Gives one order a number, and refuses unless that has the wanted outcome or was already done. */
export async function giveNumber(
  work: MerchantWork,
  number: GivenNumber,
  wanted: 'ships' | 'replaces',
): Promise<RefusalOf<'correctTracking'> | null> {
  const [given] = (await giveNumbers(work, [number], { replacing: wanted === 'replaces' })) ?? [];
  if (!given) return refuse('notFound');
  if (given.outcome === wanted || given.outcome === 'unchanged') return null;
  // A refusal rolls back, so a correction never ships an order.
  return given.outcome === 'sharedNumber'
    ? refuse('sharedNumber')
    : refuse('orderMoved', { state: given.order.state });
}
