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
  const linesBySku = groupBy(await loadOrderLines(db, orders), (line) => line.skuId);
  // Variants follow the merchant's own order, since the alphabet would put L before M and S.
  const skuOf = lookUpById(
    await db
      .selectFrom('skus')
      .select(['id', 'position'])
      .where('id', '=', anyOf([...linesBySku.keys()]))
      .execute(),
  );
  const items = [...linesBySku.values()]
    .map((lines) => ({
      ...lines[0],
      image: thumbnailPath(lines[0].imageKey),
      qty: sumBy(lines, ({ qty }) => qty),
    }))
    .sort(
      (one, other) =>
        shelfOrder.compare(shelfOf(one), shelfOf(other)) ||
        skuOf(one.skuId).position - skuOf(other.skuId).position,
    );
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
