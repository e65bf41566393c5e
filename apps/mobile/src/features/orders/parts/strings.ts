import type { OrderState } from '@huoyuan/domain/order-states';
import { defineStrings } from '../../../i18n/strings';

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

/** The rest of what both read on an order's screen. */
export const sharedOrderStrings = defineStrings({
  en: {
    title: 'Order',
    progress: 'Progress',
    shippingFee: 'Shipping fee',
    total: 'Total',
    extension: 'ext.',
    copyAddress: 'Copy recipient',
    sender: (sender: string) => `Sender on the parcel: ${sender}`,
    keep: 'Keep order',
    startsReturnWindow: 'This starts the 7-day return window and cannot be undone.',
  },
  zh: {
    title: '订单详情',
    progress: '订单进度',
    shippingFee: '运费',
    total: '合计',
    extension: '转',
    copyAddress: '复制收件信息',
    sender: (sender) => `面单寄件人：${sender}`,
    keep: '保留订单',
    startsReturnWindow: '确认后开始计算 7 天退换期，且无法撤销。',
  },
});
