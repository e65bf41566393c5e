import { fixedMarkup, selectedProduct } from '../../actors/selection';
import type { AccessCases } from '../access-case';

export const cases: AccessCases = {
  getSelection: async (world) => ({ caller: await world.newReseller(), input: {} }),
  async addToSelection(world) {
    const { reseller: caller, product } = await selectedProduct(world);
    return { caller, input: { items: [{ productId: product.id }] }, openIds: ['productId'] };
  },
  async updateSelection(world) {
    const { reseller: caller, product } = await selectedProduct(world);
    return { caller, input: { productIds: [product.id], markup: fixedMarkup(500) } };
  },
  async removeFromSelection(world) {
    const { reseller: caller, product } = await selectedProduct(world);
    return { caller, input: { productIds: [product.id] }, openIds: ['productIds'] };
  },
};
