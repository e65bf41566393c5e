import type { Handler } from '../kernel/handler';
import { isRefusal } from '../kernel/refusal';
import { cancelOrders } from '../order-state/cancel-orders';
import { lockOwnOrder } from './own-orders';

export const cancelOrder: Handler<'cancelOrder'> = async (work, { orderId }) => {
  const order = await lockOwnOrder(work, orderId, 'cancel');
  if (isRefusal(order)) return order;
  await cancelOrders(work, [order], 'by_buyer');
  return {};
};
