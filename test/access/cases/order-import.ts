import { someAddress } from '../../actors/addresses';
import { newSale } from '../../actors/checkout';
import type { AccessCases } from '../access-case';

const SHEET = '收件人,电话,收货地址\n李明,13800001234,浙江省杭州市西湖区文三路1号';

export const cases: AccessCases = {
  getOrderTemplate: async (world) => ({ caller: await world.newReseller(), input: {} }),
  async getPasteContext(world) {
    const { reseller, product } = await newSale(world);
    return { caller: reseller, input: { productIds: [product.id] }, openIds: ['productIds'] };
  },
  async readOrderSheet(world) {
    const { reseller, product } = await newSale(world);
    const input = { source: { pasted: SHEET }, productId: product.id };
    return { caller: reseller, input, openIds: ['productId'] };
  },
  async addOrdersToCart(world) {
    const { reseller, skuId } = await newSale(world);
    const orders = [{ address: someAddress(), items: [{ skuId, qty: 1 }] }];
    return { caller: reseller, input: { orders, inBook: true }, openIds: ['skuId'] };
  },
};
