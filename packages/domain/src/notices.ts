/** Each kind of inbox notice, with what its `subjectId` names. */
export const noticeSubjects = {
  order_new: 'order',
  order_late: 'order',
  order_shipped: 'order',
  tracking_corrected: 'order',
  order_cancelled: 'order',
  order_refunded: 'order',
  checkout_expired: 'checkout',
  payment_refunded: 'checkout',
} as const;

export type NoticeKind = keyof typeof noticeSubjects;
