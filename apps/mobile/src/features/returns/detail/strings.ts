import { defineStrings } from '../../../i18n/strings';

export const returnDetailStrings = defineStrings({
  en: {
    title: 'Return request',
    noStock: 'The exchange was out of stock, so this became a refund.',
    rejectedFor: (reason: string) => `Reason for rejection: ${reason}`,
    disputedFor: (reason: string) =>
      `The parcel is disputed, and the platform will decide: ${reason}`,
    reason: (reason: string) => `Reason: ${reason}`,
    photo: (place: number) => `Photo ${place}`,
    returnAddress: 'Send the goods to',
    keepSecret:
      'This address reveals your supplier. Book the pickup yourself to keep it from your customer.',
    exchangeAddress: 'Send the exchange to',
    returnParcel: 'Return parcel',
    exchangeParcel: 'Exchange parcel',
    deliverMessage: 'Its number and tracking cannot be changed afterwards.',
    progress: 'Progress',
    byClock: (state: string) => `${state} (automatic)`,
    byOperator: (state: string) => `${state} (by the platform)`,
  },
  zh: {
    title: '售后详情',
    noStock: '要换的商品缺货，已改为退货退款。',
    rejectedFor: (reason) => `拒绝原因：${reason}`,
    disputedFor: (reason) => `供货商对退货有异议，已提交平台裁定：${reason}`,
    reason: (reason) => `申请原因：${reason}`,
    photo: (place) => `第 ${place} 张图`,
    returnAddress: '退货地址',
    keepSecret: '此地址会暴露供货商。不想让顾客看到，可由你预约上门取件。',
    exchangeAddress: '换货寄往',
    returnParcel: '退货快递',
    exchangeParcel: '换货快递',
    deliverMessage: '确认后不能再修改单号或添加物流动态。',
    progress: '售后进度',
    byClock: (state) => `${state}（系统自动）`,
    byOperator: (state) => `${state}（平台裁定）`,
  },
});
