import { expect, test } from 'vitest';
import { indexProducts } from './product-index';
import { readOrders } from './read-orders';

test.each([
  ['350ml', '白色 500ml 1个', null],
  ['350ml', '白色 1个\n1000毫升', null],
  ['110', '白色 140 1件', null],
  ['110', '白色 1件\n140', null],
  ['M', '白色 170 1件', null],
  ['110', '白色 1件', '白色'],
  ['110', '白色 1件 59元', '白色'],
  ['110', '白色 1件 取件码 45', '白色'],
  ['M', '白色 M 1件 165cm', '白色'],
])('of goods that come only in %s, a message with %j orders %s', (size, goods, skuId) => {
  const skus = ['白色', '黑色'].map((id) => ({ id, attrs: { 颜色: id, 规格: size } }));
  const index = indexProducts([{ id: 'p', title: '礼盒', skus }]);
  const { orders } = readOrders(`张三 13800001234 杭州市西湖区文三路100号 ${goods}`, index);
  expect(orders).toMatchObject([{ items: [{ productId: 'p', skuId }] }]);
});
