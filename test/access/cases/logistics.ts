import { shippedOrder } from '../../actors/orders';
import type { AccessCases } from '../access-case';

export const cases: AccessCases = {
  async getParcel(world) {
    const { reseller, orderId } = await shippedOrder(world);
    return { caller: reseller, input: { orderId, parcelId: orderId } };
  },
  async getCheckoutTracking(world) {
    const { reseller, checkoutId } = await shippedOrder(world);
    return { caller: reseller, input: { checkoutId } };
  },
};
