import { someAddress } from '../../actors/addresses';
import { paidOrder } from '../../actors/checkout';
import { shippedOrder } from '../../actors/orders';
import type { AccessCases } from '../access-case';

const withoutIds = (input) => async (world) => ({ caller: await world.newReseller(), input });

const onOrder =
  (arrange, rest = {}) =>
  async (world) => {
    const { reseller, orderId } = await arrange(world);
    return { caller: reseller, input: { orderId, ...rest } };
  };

export const cases: AccessCases = {
  listOrders: withoutIds({}),
  searchOrders: withoutIds({ keyword: '李明' }),
  countOpenOrders: withoutIds({}),
  getOrder: onOrder(paidOrder),
  cancelOrder: onOrder(paidOrder),
  correctOrderAddress: onOrder(paidOrder, { address: someAddress() }),
  confirmReceipt: onOrder(shippedOrder),
};
