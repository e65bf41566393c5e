import { type Carrier, carrierOf } from '@huoyuan/domain/carriers';
import { idsOf, lookUpById } from '@huoyuan/domain/collections';
import { judgeShipments, type ShipmentOutcome, takesNumber } from '@huoyuan/domain/shipments';
import { lockUser } from '../accounts/lock-user';
import { anyOf, updateRows } from '../database/rows';
import type { RefusalOf } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import { type NumberedOrder, shipOrders } from '../order-state/fulfil-orders';
import { lockOrders, type MovableOrder } from '../order-state/lock-orders';
import { announceChange, tellBuyers, unitsOf } from '../order-state/order-effects';
import { exchangeUnits } from '../returns/move-return';
import { numberParcel } from '../returns/number-parcel';
import { lockLevels } from '../stock/move-stock';
import { lockBatch } from './batches';
import { findParcels, loadHolders } from './parcels';

export type MerchantWork = Work & { caller: { userId: string; merchantId: string } };

interface GivenNumber {
  orderId: string;
  /** Where the parcel is one of the order's exchanges. */
  returnId?: string | undefined;
  trackingNo: string;
  carrier: Carrier | undefined;
}

async function replaceNumbers(work: Work, orders: NumberedOrder[]): Promise<void> {
  await updateRows(
    work.db,
    'orders',
    orders.map(({ id, carrier, trackingNo }) => ({ id, carrier, trackingNo })),
  );
  // She may already have sent the wrong number to her customer.
  await tellBuyers(work, 'tracking_corrected', orders);
  announceChange(work, orders);
}

interface JudgedNumber extends GivenNumber {
  /** The parcel's. */
  id: string;
  /** As it was before. */
  order: MovableOrder;
  carrier: Carrier;
  outcome: ShipmentOutcome;
}

/** Locks the orders, and judges each number. Null where a parcel is not the shop's. */
async function judgeNumbers(
  work: MerchantWork,
  numbers: GivenNumber[],
  replacing: boolean,
): Promise<JudgedNumber[] | null> {
  const { db, caller } = work;
  // Otherwise two imports at once could each find a number free, and give it to two recipients.
  await lockUser(db, caller.userId);
  const orderIds = numbers.map(({ orderId }) => orderId);
  const orders = await lockBatch(db, caller.merchantId, orderIds);
  if (!orders) return null;

  const named = numbers.map((given) => ({ ...given, id: given.returnId ?? given.orderId }));
  const parcels = await findParcels(db, caller.merchantId, 'id', idsOf(named));
  const byId = new Map(parcels.map((parcel) => [parcel.id, parcel]));
  const rows = named.map((given) => ({ ...given, parcel: byId.get(given.id) }));
  if (rows.some(({ parcel, orderId }) => parcel?.orderId !== orderId)) return null;

  const orderWithId = lookUpById(orders);
  const holders = await loadHolders(work, caller.merchantId, rows);
  return judgeShipments(rows, holders, replacing).map((row) => ({
    ...row,
    order: orderWithId(row.orderId),
    carrier: carrierOf(row),
  }));
}

/** One by one, since a day has few. Their SKUs are locked in one go with those of `alongWith`. */
async function numberExchanges(
  work: Work,
  exchanges: JudgedNumber[],
  alongWith: MovableOrder[],
): Promise<void> {
  if (exchanges.length === 0) return;
  const ids = exchanges.map(({ orderId }) => orderId);
  const orderWithId = lookUpById(await lockOrders(work.db, { ids }));
  const requests = await work.db
    .selectFrom('returnRequests')
    .selectAll()
    .where('id', '=', anyOf(idsOf(exchanges)))
    .execute();
  await lockLevels(work, [
    ...requests.flatMap(exchangeUnits),
    ...(await unitsOf(work.db, alongWith)),
  ]);

  const requestWithId = lookUpById(requests);
  for (const { id, orderId, carrier, trackingNo } of exchanges) {
    const locked = { order: orderWithId(orderId), request: requestWithId(id) };
    await numberParcel(work, locked, 'merchant', { carrier, trackingNo });
  }
}

/**
 * Ships the parcels that can take their numbers and, when `replacing`, corrects those on their way.
 * Gives each number's outcome, or null where a parcel is not the shop's.
 */
export async function giveNumbers(
  work: MerchantWork,
  numbers: GivenNumber[],
  { replacing }: { replacing: boolean },
): Promise<JudgedNumber[] | null> {
  const judged = await judgeNumbers(work, numbers, replacing);
  if (!judged) return null;

  const taken = judged.filter(({ outcome }) => takesNumber(outcome, replacing));
  const exchanges = taken.filter(({ returnId }) => returnId);
  const ordersThat = (wanted: ShipmentOutcome): NumberedOrder[] =>
    taken
      .filter(({ returnId, outcome }) => !returnId && outcome === wanted)
      .map(({ order, trackingNo, carrier }) => ({ ...order, trackingNo, carrier }));
  const toShip = ordersThat('ships');

  await replaceNumbers(work, ordersThat('replaces'));
  await numberExchanges(work, exchanges, toShip);
  await shipOrders(work, toShip);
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
