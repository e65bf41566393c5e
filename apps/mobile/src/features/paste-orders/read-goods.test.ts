import type { Orderable } from '@huoyuan/contract/order-draft';
import { expect, test } from 'vitest';
import { withFields } from '../addresses/suggestions';
import { readPastedOrders, rowsNaming, withProduct } from './read-goods';

function product(id: string, title: string, variants: Record<string, string>[]): Orderable {
  const skus = variants.map((attrs) => {
    const variant = Object.values(attrs).join(' / ');
    return { id: variant, attrs, variant, stock: 9 };
  });
  return { id, title, customTitle: null, itemCode: '', thumbnailPath: '', skus };
}

const dress = product('dress', '法式碎花连衣裙', [
  { 颜色: '红色', 尺码: 'M' },
  { 颜色: '蓝色', 尺码: 'S' },
]);
const teapot = product('teapot', '景德镇陶瓷茶壶', [{ 颜色: '天青' }]);
const oranges = product('oranges', '蒲江耙耙柑', [{ 规格: '5斤' }, { 规格: '9斤' }]);

function rowsOf(known: Orderable[], ...wishes: string[]) {
  const chat = wishes.map((wish, n) => `何小红 1360001820${n} 重庆渝北区金开大道1号5栋8-2 ${wish}`);
  const { orders } = readPastedOrders(chat.join('\n'), known);
  return orders.map((order, id) => ({ ...order, id, isMeantAgain: false }));
}

test.each([{ known: [] }, { known: [dress, teapot] }])(
  'beside $known.length products, a find settles only the messages that name it',
  ({ known }) => {
    const rows = rowsOf(known, '耙耙柑 9斤', '蜂蜜 2瓶', '');
    expect(rowsNaming(oranges, rows, known)).toMatchObject([
      {
        id: 0,
        items: [{ productId: 'oranges', skuId: '9斤', qty: 1 }],
        recipient: { fields: { detail: '金开大道1号5栋8-2' } },
      },
    ]);
  },
);

test('a find leaves the address and the note that she has corrected', () => {
  const known = [dress, teapot];
  const rows = rowsOf(known, '耙耙柑 9斤').map((row) => ({
    ...row,
    recipient: withFields(row.recipient, { detail: '金开大道2号' }),
    note: '周末送',
  }));
  expect(rowsNaming(oranges, rows, known)).toMatchObject([
    { items: [{ skuId: '9斤' }], recipient: { fields: { detail: '金开大道2号' } }, note: '周末送' },
  ]);
});

test('choosing the product takes its variant out of the note, and keeps a real wish', () => {
  const rows = withProduct(rowsOf([], '红色M 2件', '蓝色S 周末送'), dress, () => true);
  expect(rows).toMatchObject([
    { items: [{ skuId: '红色 / M', qty: 2 }], note: '' },
    { items: [{ skuId: '蓝色 / S', qty: 1 }], note: '周末送' },
  ]);
});
