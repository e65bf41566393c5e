import { forwardOf } from '../../actors/forwarding';
import { selectedProduct } from '../../actors/selection';
import type { AccessCases } from '../access-case';

export const cases: AccessCases = {
  listForwards: async (world) => ({ caller: await world.newReseller(), input: {} }),
  async prepareForward(world) {
    const { reseller: caller, product } = await selectedProduct(world);
    return { caller, input: { productIds: [product.id] }, openIds: ['productIds'] };
  },
  async recordForward(world) {
    const { reseller: caller, product } = await selectedProduct(world);
    return { caller, input: forwardOf(product), openIds: ['productId'] };
  },
};
