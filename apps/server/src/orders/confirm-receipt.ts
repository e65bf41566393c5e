import type { Handler } from '../kernel/handler';
import { isRefusal } from '../kernel/refusal';
import { deliverOrders } from '../order-state/fulfil-orders';
import { lockOwnOrder } from './own-orders';

export const confirmReceipt: Handler<'confirmReceipt'> = async (work, { orderId }) => {
  const order = await lockOwnOrder(work, orderId, 'confirmReceipt');
  if (isRefusal(order)) return order;
  await deliverOrders(work, [order], 'buyer');
  return {};
};
