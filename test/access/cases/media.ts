import type { AccessCases } from '../access-case';

export const cases: AccessCases = {
  async requestProductUpload(world) {
    const caller = await world.newMerchant();
    const { productId } = await caller.call('createProduct', {});
    return { caller, input: { productId, file: { type: 'image/jpeg', size: 1000 } } };
  },
};
