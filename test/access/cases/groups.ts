import { addRecipient } from '../../actors/addresses';
import { groupSale, openGroup } from '../../actors/groups';
import type { World } from '../../support/world';
import type { AccessCases } from '../access-case';

async function quotedPlace(world: World, target: { skuId: string } | { groupId: string }) {
  const caller = await world.newReseller();
  const place = { ...target, addressId: (await addRecipient(caller)).id };
  const { fingerprint } = await caller.call('quoteGroupPlace', place);
  return { caller, input: { ...place, fingerprint }, openIds: ['skuId', 'groupId'] };
}

async function placeInOpenGroup(world: World) {
  const { groupId, skuId } = await openGroup(world);
  return quotedPlace(world, { groupId, skuId });
}

export const cases: AccessCases = {
  listGroupOffers: async (world) => ({ caller: await world.newReseller(), input: {} }),
  listGroups: async (world) => ({ caller: await world.newReseller(), input: { scope: 'mine' } }),
  startGroupBuy: async (world) => quotedPlace(world, { skuId: (await groupSale(world)).skuId }),
  async getGroup(world) {
    const { reseller, groupId } = await openGroup(world);
    return { caller: reseller, input: { groupId }, openIds: ['groupId'] };
  },
  quoteGroupPlace: placeInOpenGroup,
  joinGroupBuy: placeInOpenGroup,
};
