/** What a notice can be about. It decides the notice's icon, and the screen that it opens. */
export const NOTICE_SUBJECTS = ['order', 'checkout', 'return', 'group'] as const;
export type NoticeSubject = (typeof NOTICE_SUBJECTS)[number];

/** Whether it brings work, good news or trouble. */
export const NOTICE_MOODS = ['task', 'good', 'bad'] as const;

interface NoticeSpec {
  subject: NoticeSubject;
  mood: (typeof NOTICE_MOODS)[number];
  title: { en: string; zh: string };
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
  address_corrected: notice('order', 'task', 'Address corrected', '收货地址已修改'),
  order_cancelled: notice('order', 'bad', 'Order cancelled', '订单已取消'),
  order_refunded: notice('order', 'good', 'Refund arrived', '退款已到账'),
  checkout_expired: notice('checkout', 'bad', 'Not paid in time', '超时未付款，订单已取消'),
  payment_refunded: notice('checkout', 'good', 'Payment refunded', '付款已退回'),
  group_joined: notice('group', 'good', 'Somebody joined your group', '有人加入了你的拼团'),
  group_succeeded: notice('group', 'good', 'Group succeeded', '拼团成功'),
  group_failed: notice('group', 'bad', 'Group failed: you get a refund', '拼团未成功，款项将退回'),
};

export type NoticeKind = keyof typeof NOTICES;
