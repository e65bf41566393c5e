import { holdPlace, pay } from '../../dev/server/shopping';
import type { World } from '../support/world';
import { addRecipient } from './addresses';
import { newSale } from './checkout';

export const GROUP_PRICE = 4900;

/** A new sale whose SKU is offered to groups for 24 hours. */
export function groupSale(world: World, { size = 3, ...overrides } = {}) {
  const groupOffer = { price: GROUP_PRICE, size, hours: 24 };
  return newSale(world, { ...overrides, skus: [{ groupOffer }] });
}

/** A group whose starter, `reseller`, has paid. */
export async function openGroup(world: World, overrides = {}) {
  const sale = await groupSale(world, overrides);
  const place = await holdPlace(sale.reseller, { skuId: sale.skuId, addressId: sale.recipient.id });
  await pay(sale.reseller, place.checkoutId);
  return { ...sale, ...place };
}

/** A new reseller who holds a place in the group and has not paid. */
export async function newJoiner(world: World, groupId: string, displayName?: string) {
  const buyer = await world.newReseller(displayName);
  const { id: addressId } = await addRecipient(buyer);
  return { buyer, addressId, ...(await holdPlace(buyer, { groupId, addressId })) };
}

export async function newMember(...parameters: Parameters<typeof newJoiner>) {
  const joiner = await newJoiner(...parameters);
  await pay(joiner.buyer, joiner.checkoutId);
  return joiner;
}
