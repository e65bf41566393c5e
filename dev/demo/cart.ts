import type { Address } from '@huoyuan/contract/address';
import type { Actor } from '../server/actor';
import type { DemoProduct } from './listing';

/** Two shops, with one line split between two customers, of whom 古丽 pays a remote fee. */
const LINES = [
  { title: '法式碎花连衣裙', variant: '红色 / M', customer: '李明', qty: 2 },
  { title: '法式碎花连衣裙', variant: '红色 / M', customer: '古丽', qty: 1 },
  { title: '轻量透气跑步鞋', variant: '灰色 / 42', customer: '赵磊', qty: 1 },
];

/** Leaves her a cart that is ready for checkout. */
export async function loadCart(
  reseller: Actor,
  products: DemoProduct[],
  customers: Address[],
): Promise<void> {
  const lines = LINES.map(({ title, variant, customer, qty }) => {
    const product = products.find((listed) => listed.title.startsWith(title));
    const sku = product?.skus.find((listed) => listed.variant === variant && listed.stock > 0);
    const address = customers.find(({ name }) => name === customer);
    if (!sku || !address) throw new Error(`The demo has no ${title} ${variant} for ${customer}`);
    return { skuId: sku.id, qty, addressId: address.id };
  });
  await reseller.call('addCartLines', { lines });
}
