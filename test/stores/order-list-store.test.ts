import { randomUUID } from 'node:crypto';
import { variantOf } from '@huoyuan/domain/variants';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { storeOf } from '../../apps/mobile/src/data/store';
import { OrderListStore } from '../../apps/mobile/src/features/paste-orders/order-list-store';
import {
  readPastedOrders,
  withItem,
  withProduct,
} from '../../apps/mobile/src/features/paste-orders/read-goods';
import { createReviewer, doubtfulFirst } from '../../apps/mobile/src/features/paste-orders/review';
import { createShelf } from '../../apps/mobile/src/features/paste-orders/shelf';
import { resellersPhone } from '../memory-backend/memory-phone';

function product(itemCode, title) {
  const skus = ['S', 'M', 'L'].map((size) => {
    const attrs = { 颜色: '红色', 尺码: size };
    return { id: randomUUID(), attrs, variant: variantOf(attrs), stock: size === 'L' ? 0 : 9 };
  });
  return { id: randomUUID(), title, customTitle: null, itemCode, thumbnailPath: '', skus };
}

const dress = { ...product('A101', '法式碎花连衣裙'), customTitle: '初恋小仙女' };
const coat = product('B202', '羊毛双面呢大衣');
const shelf = createShelf([dress, coat]);

const message = (n, goods = 'A101 红色M') =>
  `李明 ${13_900_000_000 + n} 杭州西湖区文三路1号 ${goods}`;
const reading = (...messages) => readPastedOrders(messages.join('\n'), shelf.products);

async function listOf(...messages) {
  const phone = await resellersPhone();
  const list = storeOf(phone.scope, OrderListStore);
  list.add(reading(...messages));
  return { phone, list };
}

describe('the list', () => {
  test('is the same after a restart, whatever was removed and corrected', async () => {
    const { orders } = reading(...Array.from({ length: 230 }, (_, n) => message(n)));
    const span = fc.tuple(fc.nat(230), fc.nat(230));
    const restarts = fc.asyncProperty(span, span, async (removed, corrected) => {
      const { phone, list } = await listOf();
      list.add({ orders, unread: '#接龙' });
      list.remove(list.rows.slice(...removed));
      list.put(list.rows.slice(...corrected).map((row) => withItem(row, 0, { qty: 7 })));
      await phone.restart();
      const { rows, unread } = storeOf(phone.scope, OrderListStore);
      expect({ rows, unread }).toEqual({ rows: list.rows, unread: '#接龙' });
    });
    await fc.assert(restarts, { numRuns: 10 });
  });

  test('puts removed rows back in their places, beside rows that came since', async () => {
    const { list } = await listOf(message(1), message(2));
    const removed = [...list.rows];
    list.remove(removed);
    list.add(reading(message(3)));
    list.put(removed);
    expect(list.text).toBe([1, 2, 3].map((n) => message(n)).join('\n\n'));
  });

  test('takes none of a paste that would overfill it', async () => {
    const { list } = await listOf(message(1));
    expect(list.add({ orders: Array(5000).fill(list.rows[0]), unread: '' })).toBe(false);
    expect(list.rows).toHaveLength(1);
  });
});

describe('the review', () => {
  test.each([
    ['初恋小仙女 红色M', null],
    ['红色M', 'product'],
    ['A101 红色', 'variant'],
    ['A101 红色L', 'soldOut'],
    ['A101 红色M 0件', 'quantity'],
  ])('of "%s" doubts: %s', async (goods, doubt) => {
    const { list } = await listOf(message(1, goods));
    const [{ itemDoubts, order }] = createReviewer(shelf, [])(list.rows);
    expect(itemDoubts).toEqual([doubt]);
    expect(order === null).toBe(doubt !== null);
  });

  test('asks when a message names another of her products than the chosen one', () => {
    const text = ['红色M', '连衣裙 红色M', 'B202 红色M', '双面呢大衣 红色M'].map((goods, n) =>
      message(n, goods),
    );
    const { orders } = readPastedOrders(text.join('\n'), shelf.products, dress);
    const clear = { skuId: dress.skus[1].id };
    const asked = { productId: null, candidates: [coat.id, dress.id] };
    expect(orders.flatMap(({ items }) => items)).toMatchObject([clear, clear, asked, asked]);
  });

  test('holds back a product that was withdrawn since the paste', async () => {
    const { list } = await listOf(message(1));
    expect(createReviewer(createShelf([coat]), [])(list.rows)).toMatchObject([
      { itemDoubts: ['withdrawn'], order: null },
    ]);
  });

  test('holds back repeats, and puts them first', async () => {
    const { list } = await listOf(message(1), message(1), message(2), message(2, 'A101 红色S'));
    const inCart = { phone: '13900000002', phoneExtension: '', orderedAt: null };
    const review = createReviewer(shelf, [{ ...inCart, skuId: dress.skus[1].id }]);
    const sorted = doubtfulFirst(review(list.rows), new Set());
    expect(sorted.map(({ row, repeat, order }) => [row.id, repeat, order !== null])).toEqual([
      [1, 'list', false],
      [2, 'cart', false],
      [0, undefined, true],
      [3, undefined, true],
    ]);
  });

  test('reads the variants from the message once she has named the product', async () => {
    const { list } = await listOf(message(1, '红色M 2件 红色S 1件'));
    const [{ items }] = withProduct([...list.rows], coat, () => true);
    expect(items).toMatchObject([
      { skuId: coat.skus[1].id, qty: 2 },
      { skuId: coat.skus[0].id, qty: 1 },
    ]);
  });
});
