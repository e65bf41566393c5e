import { newSale } from '../../actors/checkout';
import type { World } from '../../support/world';
import type { AccessCases } from '../access-case';

async function cartWithLine(world: World) {
  const { reseller, line } = await newSale(world);
  await reseller.call('addCartLines', { lines: [line] });
  const { lines } = await reseller.call('getCart', {});
  return { caller: reseller, line: lines[0]! };
}

export const cases: AccessCases = {
  getCart: async (world) => ({ caller: await world.newReseller(), input: {} }),
  async addCartLines(world) {
    const { reseller, line } = await newSale(world);
    return { caller: reseller, input: { lines: [line] }, openIds: ['skuId'] };
  },
  async changeCartLine(world) {
    const { caller, line } = await cartWithLine(world);
    const input = { lineId: line.id, skuId: line.skuId, addressIds: [line.addressId!] };
    return { caller, input, openIds: ['skuId'] };
  },
  async changeCartVariant(world) {
    const { caller, line } = await cartWithLine(world);
    return { caller, input: { lineIds: [line.id], skuId: line.skuId }, openIds: ['skuId'] };
  },
  async restoreCartLines(world) {
    const { caller, line } = await cartWithLine(world);
    return { caller, input: { lines: [line] }, openIds: ['id', 'skuId'] };
  },
  async removeCartLines(world) {
    const { caller, line } = await cartWithLine(world);
    return { caller, input: { lineIds: [line.id] } };
  },
};
