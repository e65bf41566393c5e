import type { Address } from '@huoyuan/contract/address';
import type { DevServer } from '../server/dev-server';
import { holdPlace, pay } from '../server/shopping';
import type { DemoProduct } from './listing';

const NEIGHBOURS = ['阿芳的衣橱', '果果妈'];
const OPEN_GROUPS = 2;

/** Two other resellers open groups that still have room for the demo reseller. */
export async function loadGroups(
  server: DevServer,
  products: DemoProduct[],
  customers: Address[],
): Promise<void> {
  const hasRoom = (size = 0): boolean => size > NEIGHBOURS.length;
  let targets: ({ skuId: string } | { groupId: string })[] = products
    .flatMap(({ skus }) => skus.find((sku) => sku.stock > 0 && hasRoom(sku.groupOffer?.size)) ?? [])
    .slice(0, OPEN_GROUPS)
    .map(({ id }) => ({ skuId: id }));

  for (const [index, displayName] of NEIGHBOURS.entries()) {
    const buyer = await server.signIn(`1380000020${index}`, { role: 'reseller', displayName });
    const saved = await buyer.call('saveAddresses', {
      addresses: customers.slice(index, index + 1),
    });
    const addressId = saved.addresses[0]?.id ?? '';

    const places = await Promise.all(
      targets.map((target) => holdPlace(buyer, { ...target, addressId })),
    );
    await Promise.all(places.map(({ checkoutId }) => pay(buyer, checkoutId)));
    targets = places.map(({ groupId }) => ({ groupId }));
  }
}
