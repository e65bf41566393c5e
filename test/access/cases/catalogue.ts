import { listProduct } from '../../actors/listing';
import type { AccessCases } from '../access-case';

export const cases: AccessCases = {
  listFeed: async (world) => ({ caller: await world.newReseller(), input: { section: 'new' } }),
  countNewArrivals: async (world) => ({
    caller: await world.newReseller(),
    input: { newestId: (await listProduct(await world.newMerchant())).id },
    openIds: ['newestId'],
  }),
  searchProducts: async (world) => ({
    caller: await world.newReseller(),
    input: { keyword: '裙' },
  }),
  getProduct: async (world) => ({
    caller: await world.newReseller(),
    input: { productId: (await listProduct(await world.newMerchant())).id },
    openIds: ['productId'],
  }),
};
