import type { Phrase } from './language';

/** What a notice can be about. It decides the notice's icon, and the screen that it opens. */
export const NOTICE_SUBJECTS = ['order', 'checkout', 'return', 'group'] as const;
export type NoticeSubject = (typeof NOTICE_SUBJECTS)[number];

/** Whether it brings work, good news or trouble. */
export const NOTICE_MOODS = ['task', 'good', 'bad'] as const;

interface NoticeSpec {
  subject: NoticeSubject;
  mood: (typeof NOTICE_MOODS)[number];
  title: Phrase;
}

function notice(
  subject: NoticeSubject,
  mood: NoticeSpec['mood'],
  en: string,
  zh: string,
): NoticeSpec {
  return { subject, mood, title: { en, zh } };
}

/** Each kind of inbox notice. The server sends its row along, so an older app can show a new kind. */
export const NOTICES = {
  order_new: notice('order', 'task', 'New order', '新订单'),
  order_late: notice('order', 'bad', 'Not shipped in time', '超时未发货'),
  order_shipped: notice('order', 'good', 'Order shipped', '订单已发货'),
  tracking_corrected: notice('order', 'task', 'Tracking number corrected', '快递单号已更正'),
  delivery_problem: notice('order', 'bad', 'Delivery problem', '物流异常'),
  address_corrected: notice('order', 'task', 'Address corrected', '收货地址已修改'),
  order_cancelled: notice('order', 'bad', 'Order cancelled', '订单已取消'),
  order_refunded: notice('order', 'good', 'Refund arrived', '退款已到账'),
  checkout_expired: notice('checkout', 'bad', 'Not paid in time', '超时未付款，订单已取消'),
  payment_refunded: notice('checkout', 'good', 'Payment refunded', '付款已退回'),
  return_requested: notice('return', 'task', 'New return request', '新的退换货申请'),
  return_approved: notice('return', 'task', 'Return approved', '退换货申请已通过'),
  exchange_no_stock: notice(
    'return',
    'task',
    'No stock: approved as a refund',
    '换货缺货，已改为退货退款',
  ),
  return_rejected: notice('return', 'bad', 'Return rejected', '退换货申请被拒绝'),
  return_withdrawn: notice('return', 'good', 'Return withdrawn', '退换货申请已撤销'),
  return_lapsed: notice('return', 'bad', 'Not sent back in time', '超时未寄回，申请已关闭'),
  return_returning: notice('return', 'task', 'Return on its way', '买家已寄回商品'),
  return_disputed: notice('return', 'bad', 'Return parcel disputed', '供货商对退货提出异议'),
  return_tracking_corrected: notice(
    'return',
    'task',
    'Tracking number corrected',
    '快递单号已更正',
  ),
  return_received: notice('return', 'good', 'Return received', '退回的商品已收到'),
  return_refunded: notice('return', 'good', 'Return received: refund sent', '退货已收到，正在退款'),
  return_exchanged: notice('return', 'good', 'Exchange shipped', '换货已发出'),
  exchange_problem: notice('return', 'bad', 'Exchange: delivery problem', '换货物流异常'),
  group_joined: notice('group', 'good', 'Somebody joined your group', '有人加入了你的拼团'),
  group_succeeded: notice('group', 'good', 'Group succeeded', '拼团成功'),
  group_failed: notice('group', 'bad', 'Group failed: you get a refund', '拼团未成功，款项将退回'),
};

export type NoticeKind = keyof typeof NOTICES;
