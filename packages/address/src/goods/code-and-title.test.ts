import { expect, test } from 'vitest';
import { goodsReader } from './code-and-title';
import { indexProducts } from './product-index';
import { readGoodsCells } from './read-goods-cells';

function product(itemCode, title, option, variants) {
  const skus = variants.map((id) => {
    const [colour, value] = id.split('/');
    return { id, attrs: value ? { 颜色: colour, [option]: value } : {} };
  });
  return { id: itemCode, title, itemCode, skus };
}

const shoes = product('S3', '小白鞋', '尺码', ['白色/37', '白色/38', '黑色/37']);
const all = indexProducts([
  shoes,
  product('C8', '保温杯', '容量', ['白色/350ml', '黑色/350ml']),
  product('K2', '童装卫衣', '尺码', ['白色/110', '黑色/110']),
  product('T9', '纯棉短袖T恤 夏季新款', '尺码', ['白色/M', '黑色/M']),
  product('A101', '法式碎花连衣裙', '尺码', ['红色/M', '红色/L']),
  product('A102', '法式波点连衣裙', '尺码', ['蓝色/M']),
  product('B2', '毛衣', '尺码', ['灰色/均码']),
  product('D7', '景德镇陶瓷茶壶', '', ['茶壶']),
]);
const readGoods = goodsReader(all, all);

function read(itemCode, title, variant) {
  const items = readGoods({ itemCode, title, variant, quantity: '1' });
  return items
    .map(
      (item) => item.skuId ?? (item.productId ? 'variant?' : `${item.productCandidates.join()}?`),
    )
    .join(' ');
}

test.each([
  ['S3', '黑色 41'],
  ['S3', '黑色 37/41'],
  ['S3', '颜色:黑色;尺码:41'],
  ['S3 黑色 41', ''],
  ['C8', '白色 500ml'],
  ['C8', '白色 1000ml'],
  ['C8', '白色 110'],
  ['C8', '白色 大号'],
  ['K2', '白色 140'],
  ['T9', '白色 170'],
  ['T9', '白色(170)'],
  ['T9', '白色 加肥'],
  ['T9', '白色 F'],
  ['A101', '红色 M 加绒'],
])('asks for the variant of %s %s', (code, variant) => {
  expect(read(code, '', variant)).toBe('variant?');
});

test.each([
  ['D7', '法式碎花连衣裙', '红色 M', 'D7,A101?'],
  ['A102', '法式碎花连衣裙', 'M', 'A102,A101?'],
  ['D7', '高腰牛仔裤', '', 'D7?'],
  ['', '景德镇陶瓷茶壶，茶杯', '', 'D7?'],
  ['', '茶杯，景德镇陶瓷茶壶', '', 'D7?'],
  ['D7-2', '', '', 'D7?'],
  ['D7-2', '陶瓷茶壶', '', 'D7?'],
  ['D7A', '', '', 'D7?'],
  ['B-D7', '', '', 'D7?'],
  ['D7-大号', '', '', 'D7?'],
  ['A101-2', '', '红色 M', 'A101?'],
])('asks for the product of %s %s %s', (code, title, variant, question) => {
  expect(read(code, title, variant)).toBe(question);
});

test.each([
  ['S3', '', '黑色', '黑色/37'],
  ['S3', '', '颜色分类：黑色；鞋码：37码', '黑色/37'],
  ['C8', '', '白色 350毫升', '白色/350ml'],
  ['C8', '', '颜色白色 容量350ML', '白色/350ml'],
  ['K2', '', '白色,110cm', '白色/110'],
  ['T9', '', '白色 M【建议100-120斤】', '白色/M'],
  ['T9', '', '白色 M 165/88A', '白色/M'],
  ['B2', '', '灰色 F 现货', '灰色/均码'],
  ['A101-红色-M', '', '', '红色/M'],
  ['A101法式碎花连衣裙', '', '红色的M码', '红色/M'],
  ['A101', '夏季新款仙女裙', '红色 M', '红色/M'],
  ['A101', '小美同款连衣裙', '红色 M', '红色/M'],
  ['T9', '百搭上衣', '白色', '白色/M'],
  ['货号D7', '送长辈好礼', '', '茶壶'],
  ['X-9', '陶瓷茶壶', '', '茶壶'],
  ['', '碎花连衣裙，红色，M，1件', '', '红色/M'],
])('settles %s %s %s', (code, title, variant, sku) => {
  expect(read(code, title, variant)).toBe(sku);
});

test('a cell that runs on and on is asked about', () => {
  expect(read(`B2 ${'灰色 '.repeat(1000)}`, '', '')).not.toContain('灰色/均码');
});

test.each([
  ['X-9 我家爆款 黑色37', '黑色/37'],
  ['S3-黑色-41', null],
])('once she has confirmed the product, %s is %s', (goods, skuId) => {
  const items = readGoodsCells({ goods }, indexProducts([shoes]), { isConfirmed: true });
  expect(items).toMatchObject([{ productId: 'S3', skuId }]);
});
