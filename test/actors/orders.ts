import { paidOrder } from './checkout';
import { ship } from './shipping';

/** A new sale, paid and shipped. */
export async function shippedOrder(...parameters: Parameters<typeof paidOrder>) {
  const sale = await paidOrder(...parameters);
  return { ...sale, trackingNo: await ship(sale.merchant, sale.orderId) };
}
