import type { OrderState } from '@huoyuan/domain/order-states';
import { defineStrings } from '../../i18n/strings';

/** Buyer and shop talk to each other about an order, so they call its states the same. */
export const stateNames = defineStrings<Record<OrderState, string>>({
  en: {
    pending_payment: 'Unpaid',
    paid: 'Paid',
    accepted: 'Accepted',
    shipped: 'Shipped',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
    return_requested: 'Return requested',
    returned: 'Returned',
  },
  zh: {
    pending_payment: '待付款',
    paid: '已付款',
    accepted: '已接单',
    shipped: '已发货',
    delivered: '已签收',
    cancelled: '已取消',
    return_requested: '售后中',
    returned: '已退货',
  },
});
