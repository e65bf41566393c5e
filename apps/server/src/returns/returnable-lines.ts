import { groupBy, unique } from '@huoyuan/domain/collections';
import { lineVerdict, samePriced, unitsLeft } from '@huoyuan/domain/returns';
import { supplierContactInVariant } from '@huoyuan/domain/supplier-contact';
import { anyOf } from '../database/rows';
import type { Reading, Reply } from '../kernel/handler';
import { thumbnailPath } from '../media/media-paths';
import type { OrderRow } from '../order-state/order-rows';
import type { ReturnRow } from './tables';

type ReturnableLine = Reply<'getOrderReturns'>['lines'][number] & {
  /** Every SKU of its product, also those that it cannot be exchanged for. */
  skus: { id: string }[];
};

/** An order's lines, each with what can still be done with it under the terms it was sold on. */
export async function loadReturnableLines(
  { db, now }: Reading,
  order: OrderRow,
  requests: ReturnRow[],
): Promise<ReturnableLine[]> {
  const lines = await db
    .selectFrom('orderLines')
    .selectAll()
    .where('orderId', '=', order.id)
    .orderBy('id')
    .execute();
  const allSkus = await db
    .selectFrom(['skus', 'merchants'])
    .select(['skus.id', 'productId', 'attrs', 'variant', 'price', 'stock', 'archivedAt'])
    .select('shopName')
    .where('productId', '=', anyOf(unique(lines.map((line) => line.productId))))
    .where('merchants.id', '=', order.merchantId)
    .orderBy('position')
    .execute();
  const skusOf = groupBy(allSkus, (sku) => sku.productId);
  const requestsOf = groupBy(requests, (request) => request.lineId);

  return lines.map((line) => {
    const skus = skusOf.get(line.productId) ?? [];
    const qtyLeft = unitsLeft(line, requestsOf.get(line.id) ?? []);
    return {
      ...line,
      skus,
      qtyLeft,
      image: thumbnailPath(line.imageKey),
      verdict: lineVerdict({ ...line, qtyLeft }, order.deliveredAt, now),
      // A product that is off sale can get variants that publishing has never checked.
      variants: samePriced(line, skus).filter(
        (sku) => !sku.archivedAt && !supplierContactInVariant(sku.attrs, sku.shopName),
      ),
    };
  });
}
