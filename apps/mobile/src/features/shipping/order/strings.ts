import { defineStrings } from '../../../i18n/strings';

export const merchantOrderStrings = defineStrings({
  en: {
    paid: 'Paid',
    cancelReasons: {
      expired: 'Not paid in time',
      by_buyer: 'Cancelled by the buyer',
      out_of_stock: 'Cancelled as out of stock',
      shop_suspended: 'Cancelled because the shop was suspended',
    },
    confidential: "Keep your shop's name and prices out of the parcel.",
    refunded: 'Refund',
    label: 'Label',
    cancel: 'Cancel and refund',
    cancelTitle: 'Cancel as out of stock?',
    cancelMessage: (amount: string) =>
      `The buyer gets ${amount} back, and these units do not return to your stock. Cancelling lowers your shop's rating.`,
    cancelled: 'Cancelled. The refund is on its way.',
  },
  zh: {
    paid: '已付款',
    cancelReasons: {
      expired: '超时未付款',
      by_buyer: '买家已取消',
      out_of_stock: '缺货取消',
      shop_suspended: '店铺被停用，订单已取消',
    },
    confidential: '包裹内外请勿出现店铺名称和价格。',
    refunded: '退款',
    label: '面单',
    cancel: '取消并退款',
    cancelTitle: '因缺货取消订单？',
    cancelMessage: (amount) =>
      `将退给买家 ${amount}，这些商品不会退回库存。取消订单会降低店铺评分。`,
    cancelled: '订单已取消，正在退款',
  },
});
