import {
  MAX_CHECKOUT_TOTAL,
  MAX_ORDERS_PER_CHECKOUT,
  MAX_UNPAID_CHECKOUTS,
} from '@huoyuan/domain/checkout';
import { formatYuan } from '@huoyuan/domain/money';
import { defineStrings, plural } from '../../i18n/strings';

export const checkoutStrings = defineStrings({
  en: {
    title: 'Confirm orders',
    confirm: 'Confirm',
    firstPart: (count: number, rest: number) =>
      `These are the first ${count} orders. The other ${rest} follow once you have paid.`,
    remoteWarning: (count: number, fee: string) =>
      `${plural(count, 'order goes', 'orders go')} to a remote region: ${fee} shipping is included.`,
    changed: (before: string, after: string) =>
      before === after
        ? 'A term or an address has changed. Check the orders and confirm again.'
        : `The total changed from ${before} to ${after}. Check the orders and confirm again.`,
    sender: (contact: string) => `Sender: ${contact}`,
    senderHint: 'Waybills show you, never the supplier.',
    saveAndGoOn: 'Save and continue',
    dispatch: (hours: number) => `Ships in ${hours} h`,
    noReturns: 'No returns',
    unpaid: 'Unpaid checkouts',
    awaiting: (count: number) => `${plural(count, 'checkout awaits', 'checkouts await')} payment`,
    payNow: 'Pay now',
    payBy: (time: string) => `Pay by ${time}`,
    recipients: ([first = '', ...others]: string[]) =>
      others.length > 0 ? `${first} and ${others.length} more` : first,
    groupPlace: 'Group buy place',
    unpaidLimit: `You can hold ${MAX_UNPAID_CHECKOUTS} unpaid checkouts. Pay or cancel one to make another.`,
    totalTooHigh: `A checkout is at most ${formatYuan(MAX_CHECKOUT_TOTAL)}. Remove some goods.`,
    cartFaults: {
      notFound: 'Your cart has changed',
      outOfStock: 'There is not enough stock',
      recipientMissing: 'Each line needs a recipient',
      notOnSale: 'Some goods are no longer on sale',
      tooManyOrders: `A checkout holds at most ${MAX_ORDERS_PER_CHECKOUT} orders`,
    },
  },
  zh: {
    title: '确认订单',
    confirm: '提交订单',
    firstPart: (count, rest) => `本次结算前 ${count} 个订单，付款后继续结算其余 ${rest} 个。`,
    remoteWarning: (count, fee) => `${count} 个订单发往偏远地区，已含运费 ${fee}。`,
    changed: (before, after) =>
      before === after
        ? '商品条款或地址有变化，请核对后重新提交。'
        : `总价由 ${before} 变为 ${after}，请核对后重新提交。`,
    sender: (contact) => `寄件人：${contact}`,
    senderHint: '面单上只显示你，不会出现供货商。',
    saveAndGoOn: '保存并继续',
    dispatch: (hours) => `${hours} 小时内发货`,
    noReturns: '不支持退换',
    unpaid: '待付款',
    awaiting: (count) => `有 ${count} 笔结算待付款`,
    payNow: '去付款',
    payBy: (time) => `请在 ${time} 前付款`,
    recipients: ([first = '', ...others]) =>
      others.length > 0 ? `${first}等 ${others.length + 1} 人` : first,
    groupPlace: '拼团名额',
    unpaidLimit: `最多保留 ${MAX_UNPAID_CHECKOUTS} 笔待付款，请先支付或取消一笔。`,
    totalTooHigh: `单次结算最多 ${formatYuan(MAX_CHECKOUT_TOTAL)}，请减少商品。`,
    cartFaults: {
      notFound: '购物车已有变化',
      outOfStock: '库存不足',
      recipientMissing: '还有商品未选收件人',
      notOnSale: '部分商品已下架',
      tooManyOrders: `每次最多结算 ${MAX_ORDERS_PER_CHECKOUT} 个订单`,
    },
  },
});

export const payStrings = defineStrings({
  en: {
    title: 'Pay',
    pay: (amount: string) => `Pay ${amount}`,
    retry: 'Retry',
    timeLeft: (time: string) => `${time} left to pay`,
    standings: {
      unpaid: {
        title: 'Awaiting payment',
        hint: 'The goods are held for you until the time is up.',
      },
      pending: {
        title: 'Waiting for the result',
        hint: 'This updates by itself. If you did not finish paying, tap Retry.',
      },
      failed: {
        title: 'Failed',
        hint: 'The payment did not go through. The goods are still held.',
      },
      expiring: { title: 'Time is up', hint: 'Checking one last time whether the payment came.' },
      paid: { title: 'Paid', hint: 'Your payment has arrived.' },
      cancelled: { title: 'Cancelled', hint: 'The goods are no longer held for you.' },
      refunded: { title: 'Refunded', hint: 'The money went back the way it came.' },
    },
    reference: 'Payment reference',
    refunded: 'Refunded so far',
    refundPending: 'Refund on its way',
    cancel: 'Cancel checkout',
    cancelQuestion: {
      title: 'Cancel this checkout?',
      message: 'Everything in it is cancelled, and the goods go back on sale.',
      confirmLabel: 'Cancel checkout',
      cancelLabel: 'Keep it',
    },
    putBack: 'Put back in cart',
    next: (count: number) => `Check out the other ${plural(count, 'order')}`,
    viewOrders: 'View orders',
    cannotOpen: 'The payment page could not be opened. Try again.',
    payRefusals: {
      notPayable: 'This checkout is paid, cancelled or out of time.',
      paymentsUnavailable: 'Payment is unavailable at the moment.',
      providerSilent: 'The payment provider did not answer. Try again.',
    },
    alreadyPaid: 'This checkout is already paid.',
    putBackRefusals: {
      notCancelled: 'This checkout is not cancelled.',
      alreadyPutBack: 'These goods are already back in the cart.',
    },
  },
  zh: {
    title: '付款',
    pay: (amount) => `支付 ${amount}`,
    retry: '重新支付',
    timeLeft: (time) => `剩余付款时间 ${time}`,
    standings: {
      unpaid: { title: '待付款', hint: '商品已为你保留，超时将自动取消。' },
      pending: { title: '等待支付结果', hint: '结果会自动更新。如未完成付款，请重新支付。' },
      failed: { title: '支付失败', hint: '本次付款未成功，商品仍为你保留。' },
      expiring: { title: '已超时', hint: '正在最后确认是否已付款。' },
      paid: { title: '支付成功', hint: '已收到你的付款。' },
      cancelled: { title: '已取消', hint: '商品不再为你保留。' },
      refunded: { title: '已退款', hint: '款项已原路退回。' },
    },
    reference: '支付流水号',
    refunded: '已退金额',
    refundPending: '退款中',
    cancel: '取消结算',
    cancelQuestion: {
      title: '取消这笔结算？',
      message: '其中的订单将全部取消，商品不再保留。',
      confirmLabel: '取消结算',
      cancelLabel: '再想想',
    },
    putBack: '放回购物车',
    next: (count) => `继续结算其余 ${count} 个订单`,
    viewOrders: '查看订单',
    cannotOpen: '无法打开支付页面，请重试。',
    payRefusals: {
      notPayable: '这笔结算已付款、已取消或已超时。',
      paymentsUnavailable: '暂时无法支付。',
      providerSilent: '支付平台没有响应，请重试。',
    },
    alreadyPaid: '这笔结算已付款。',
    putBackRefusals: {
      notCancelled: '这笔结算尚未取消。',
      alreadyPutBack: '这些商品已放回购物车。',
    },
  },
});
