import { groupBy, lookUpById, sumBy, unique } from '@huoyuan/domain/collections';
import { awaitsShipping } from '@huoyuan/domain/order-states';
import { anyOf } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { thumbnailPath } from '../media/media-paths';
import { loadOrderLines } from '../order-state/order-rows';
import { dueFirst } from './batches';
import { ordersOf } from './merchant-orders';

/** Shelves run by item code, A9 before A10. */
const shelfOrder = new Intl.Collator('zh', { numeric: true });

function shelfOf({ itemCode, title }: Record<'itemCode' | 'title', string>): string {
  return `${itemCode} ${title}`;
}

export const getPickList: Handler<'getPickList'> = async ({ db, caller }, { orderIds }) => {
  const batch = orderIds
    ? ordersOf(db, caller.merchantId).where('id', '=', anyOf(orderIds))
    : dueFirst(db, caller.merchantId);
  const found = await batch.select(['id', 'number', 'state', 'note', 'addressSnapshot']).execute();
  if (orderIds && found.length < unique(orderIds).length) return refuse('notFound');

  const orders = found.filter(({ state }) => awaitsShipping(state));
  const lines = await loadOrderLines(db, orders);
  const skuOf = lookUpById(
    await db
      .selectFrom('skus')
      .select(['id', 'productId', 'position'])
      .where('id', '=', anyOf(unique(lines.map(({ skuId }) => skuId))))
      .execute(),
  );
  // A product that was edited between orders goes by what the newest of them calls it.
  const newestFirst = lines.toReversed();
  const items = [...groupBy(newestFirst, ({ skuId }) => skuOf(skuId).productId)]
    .sort(([, [one]], [, [other]]) => shelfOrder.compare(shelfOf(one), shelfOf(other)))
    .flatMap(([productId, ofProduct]) => {
      const [{ title, itemCode, imageKey }] = ofProduct;
      const product = { productId, title, itemCode, image: thumbnailPath(imageKey) };
      // Variants follow the merchant's own order, since the alphabet would put L before M and S.
      return [...groupBy(ofProduct, ({ skuId }) => skuId)]
        .sort(([one], [other]) => skuOf(one).position - skuOf(other).position)
        .map(([skuId, ofSku]) => ({
          skuId,
          variant: ofSku[0].variant,
          qty: sumBy(ofSku, ({ qty }) => qty),
          ...product,
        }));
    });
  const notes = orders
    .filter(({ note }) => note !== '')
    .map(({ id, number, note, addressSnapshot }) => ({
      orderId: id,
      number,
      note,
      recipientName: addressSnapshot.name,
    }));
  return { orderCount: orders.length, items, notes };
};
