import type { Carrier } from '@huoyuan/domain/carriers';
import { lookUpById } from '@huoyuan/domain/collections';
import { returnActions } from '@huoyuan/domain/return-actions';
import type { Db } from '../database/database';
import { anyOf } from '../database/rows';
import type { Tables } from '../database/tables';
import type { Caller, Reading, Reply } from '../kernel/handler';
import { thumbnailPath } from '../media/media-paths';
import type { OrderRow } from '../order-state/order-rows';
import { offeredSkus } from './offered-skus';
import { partyOf } from './party-returns';
import type { ReturnRow } from './tables';

type Sale = Tables['orderLines'] & Pick<OrderRow, 'addressSnapshot' | 'senderName' | 'senderPhone'>;

/** Loads what was sold, and to whom, for these requests. Look one up by the request's `lineId`. */
export async function loadSales(db: Db, requests: ReturnRow[]): Promise<(lineId: string) => Sale> {
  const sales = await db
    .selectFrom('orderLines')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .selectAll('orderLines')
    .select(['addressSnapshot', 'senderName', 'senderPhone'])
    .where('orderLines.id', '=', anyOf(requests.map((request) => request.lineId)))
    .execute();
  return lookUpById(sales);
}

/** Loads the stock that each unanswered exchange would draw on. Other requests have null. */
async function loadExchangeStocks(
  db: Db,
  requests: ReturnRow[],
): Promise<(request: ReturnRow) => number | null> {
  const wantedBy = ({ state, exchangeSkuId }: ReturnRow): string | null =>
    state === 'requested' ? exchangeSkuId : null;
  const skuIds = requests.flatMap((request) => wantedBy(request) ?? []);
  const skus = skuIds.length > 0 ? await offeredSkus(db, skuIds) : [];
  return (request) => {
    const skuId = wantedBy(request);
    return skuId === null ? null : (skus.find(({ id }) => id === skuId)?.stock ?? 0);
  };
}

export function parcelOf(
  carrier: Carrier | null,
  trackingNo: string | null,
): { carrier: Carrier; trackingNo: string } | null {
  return carrier && trackingNo ? { carrier, trackingNo } : null;
}

export async function presentReturns(
  { db, now, caller }: Reading & { caller: Caller },
  requests: ReturnRow[],
): Promise<Reply<'listReturns'>['items']> {
  if (requests.length === 0) return [];
  const [saleOf, exchangeStockOf] = await Promise.all([
    loadSales(db, requests),
    loadExchangeStocks(db, requests),
  ]);
  return requests.map((request) => {
    const sale = saleOf(request.lineId);
    return {
      ...request,
      actions: returnActions(request, partyOf(caller), now),
      recipient: sale.addressSnapshot,
      goods: { ...sale, image: thumbnailPath(sale.imageKey) },
      photoCount: request.photoKeys.length,
      exchangeStock: exchangeStockOf(request),
      returnParcel: parcelOf(request.returnCarrier, request.returnTrackingNo),
      exchangeParcel: parcelOf(request.exchangeCarrier, request.exchangeTrackingNo),
    };
  });
}
