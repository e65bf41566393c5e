import { gridOf } from '@huoyuan/domain/variants';
import type { Actor } from '../../dev/server/actor';
import { listProduct } from './listing';

/** 法式碎花连衣裙, item A101, in 红色 and 蓝色 and the sizes S, M and L. 蓝色 / L is sold out. */
export function listDress(merchant: Actor) {
  const grid = gridOf([
    { name: '颜色', values: ['红色', '蓝色'] },
    { name: '尺码', values: ['S', 'M', 'L'] },
  ]);
  const skus = grid.map((attrs) => ({ attrs, stock: attrs === grid.at(-1) ? 0 : 10_000 }));
  return listProduct(merchant, { itemCode: 'A101', skus });
}

/** 景德镇陶瓷茶壶, item D7, which comes in one kind. */
export function listTeapot(merchant: Actor) {
  return listProduct(merchant, { title: '景德镇陶瓷茶壶', itemCode: 'D7', skus: [{ attrs: {} }] });
}

/** Her cart as lines such as "李明 红色 / M ×2 周末送". */
export async function cartInWords(reseller: Actor) {
  const { lines, skus, addresses } = await reseller.call('getCart', {});
  return lines.map(({ skuId, addressId, qty, note }) => {
    const { variant, title } = skus.find(({ id }) => id === skuId)!;
    const name = addresses.find(({ id }) => id === addressId)?.name ?? '';
    return `${name} ${variant || title} ×${qty} ${note}`.trim();
  });
}
