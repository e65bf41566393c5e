import { groupBy, sumBy, unique } from '@huoyuan/domain/collections';
import { awaitsShipping } from '@huoyuan/domain/order-states';
import { anyOf } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { thumbnailPath } from '../media/media-paths';
import { dueFirst } from './batches';
import { loadLines, ordersOf } from './merchant-orders';

/** Shelves run by item code, A9 before A10, and a product's variants lie together. */
const shelfOrder = new Intl.Collator('zh', { numeric: true });

function shelfOf({
  itemCode,
  title,
  variant,
}: Record<'itemCode' | 'title' | 'variant', string>): string {
  return `${itemCode} ${title} ${variant}`;
}

export const getPickList: Handler<'getPickList'> = async ({ db, caller }, { orderIds }) => {
  const batch = orderIds
    ? ordersOf(db, caller.merchantId).where('id', '=', anyOf(orderIds))
    : dueFirst(db, caller.merchantId);
  const found = await batch.select(['id', 'number', 'state', 'note', 'addressSnapshot']).execute();
  if (orderIds && found.length < unique(orderIds).length) return refuse('notFound');

  const orders = found.filter(({ state }) => awaitsShipping(state));
  const linesBySku = groupBy(await loadLines(db, orders), (line) => line.skuId);
  const items = [...linesBySku.values()]
    .map((lines) => ({
      ...lines[0],
      image: thumbnailPath(lines[0].imageKey),
      qty: sumBy(lines, ({ qty }) => qty),
    }))
    .sort((one, other) => shelfOrder.compare(shelfOf(one), shelfOf(other)));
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
