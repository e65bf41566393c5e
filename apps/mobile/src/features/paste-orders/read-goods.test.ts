import type { Orderable } from '@huoyuan/contract/order-draft';
import { expect, test } from 'vitest';
import { withFields } from '../addresses/suggestions';
import { readPastedOrders, rowsNaming, withProduct } from './read-goods';
import { createShelf } from './shelf';
import { withVariant } from './with-variant';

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
const shoes = product('shoes', '轻量透气跑步鞋', [
  { 颜色: '蓝色', 尺码: '42' },
  { 颜色: '蓝色', 尺码: '43' },
  { 颜色: '灰色', 尺码: '42' },
]);
const boots = product('boots', '防水登山靴', [{ 尺码: '42' }, { 尺码: '43' }]);
const shelf = createShelf([dress, shoes, boots], () => undefined);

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

test.each([
  ['跑步鞋 蓝色 44', 1, ''],
  ['跑步鞋蓝色44放门卫', 1, '放门卫'],
  ['跑步鞋 蓝色 44 2双', 2, ''],
  ['跑步鞋 颜色：蓝色 尺码：44', 1, ''],
])('in %s, a size that is not listed is neither a quantity nor a note', (wish, qty, note) => {
  const [row] = rowsOf([dress, shoes], wish);
  expect(row).toMatchObject({ items: [{ productId: 'shoes', skuId: null, qty }], note });
  expect(row?.recipient.source.endsWith(wish)).toBe(true);
});

test.each([
  '跑步鞋 蓝色 20',
  '跑步鞋 42 44',
  '跑步鞋 蓝色 42 44',
  '连衣裙 红色 44',
  '跑步鞋 蓝色 共 40',
  '陶瓷盘 20',
])('in %s, the number may be the quantity, so she is asked', (wish) => {
  const plates = product('plates', '手绘陶瓷盘', [{ 尺寸: '22' }]);
  expect(rowsOf([dress, shoes, plates], wish)).toMatchObject([{ items: [{ qty: null }] }]);
});

test('a number that a word explains stays in the note, however near the sizes', () => {
  expect(rowsOf([shoes], '蓝色 取件码 45')).toMatchObject([{ note: '取件码 45' }]);
});

test('a size that is not listed leaves the doubt that the list’s title raises', () => {
  const chat = '接龙 每人两双\n1. 刘芳 13900001472 成都市武侯区科华路44号 蓝色 44';
  expect(readPastedOrders(chat, [shoes]).orders).toMatchObject([
    { items: [{ qty: null }], recipient: { fields: { detail: '科华路44号' } }, note: '' },
  ]);
});

test.each([
  ['跑步鞋 蓝色 50', ''],
  ['跑步鞋蓝色50放门卫', '放门卫'],
  ['蓝色 50 3点后送', '3点后送'],
  ['蓝色 42或者43 周末送', '周末送'],
  ['灰色改成蓝色 42', ''],
  ['蓝色 42 用灰色袋子装', '用灰色袋子装'],
])('choosing the variant of %s leaves the note "%s"', (wish, note) => {
  const rows = rowsOf([shoes], wish).map((row) => withVariant(row, 0, '蓝色 / 43', shelf));
  expect(rows).toMatchObject([{ items: [{ skuId: '蓝色 / 43' }], note }]);
});

test.each([
  ['蓝色 50 加鞋垫', '加鞋垫'],
  ['蓝色 50没货，改发43', '蓝色 50没货，改发43'],
])('choosing the variant keeps what she typed in the note %s', (typed, note) => {
  const rows = rowsOf([shoes], '蓝色 50').map((row) => ({ ...row, note: typed }));
  expect(rows.map((row) => withVariant(row, 0, '蓝色 / 43', shelf).note)).toEqual([note]);
});

test('choosing the size keeps a colour that no variant can say', () => {
  const rows = rowsOf([boots], '登山靴 黑色 50');
  expect(rows.map((row) => withVariant(row, 0, '43', shelf).note)).toEqual(['黑色']);
});

test("choosing a spreadsheet row's product keeps a count that stood in its goods cell", () => {
  const [pasted] = rowsOf([], '');
  const cells = { goods: '橙子x3', variant: '9斤', quantity: '' };
  const items = [{ productId: null, skuId: null, qty: 3, candidates: [] }];
  const row = { ...pasted, items, sheet: { line: 2, cells, above: null } };
  expect(withProduct([row], oranges, () => true)).toMatchObject([
    { items: [{ skuId: '9斤', qty: 3 }] },
  ]);
});
