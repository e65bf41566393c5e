import type { Feature } from '../kernel/feature';
import { cancelOrder } from './cancel-order';
import { confirmReceipt } from './confirm-receipt';
import { correctOrderAddress } from './correct-order-address';
import { countOpenOrders } from './count-open-orders';
import { getOrder } from './get-order';
import { listOrders, searchOrders } from './list-orders';

export const orders = {
  handlers: {
    listOrders,
    searchOrders,
    countOpenOrders,
    getOrder,
    cancelOrder,
    correctOrderAddress,
    confirmReceipt,
  },
} satisfies Feature;
