import { merchantMay } from '@huoyuan/domain/shipping-stages';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { cancelOrders } from '../order-state/cancel-orders';
import { lockOrders } from '../order-state/lock-orders';

export const cancelMerchantOrder: Handler<'cancelMerchantOrder'> = async (work, { orderId }) => {
  const [order] = await lockOrders(work.db, { ids: [orderId], sellerId: work.caller.merchantId });
  if (!order) return refuse('notFound');
  if (!merchantMay('cancel', order)) return refuse('orderMoved', { state: order.state });

  await cancelOrders(work, [order], 'out_of_stock');
  return {};
};
