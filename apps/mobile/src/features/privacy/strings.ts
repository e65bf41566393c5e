import { defineStrings } from '../../i18n/strings';

export const privacyStrings = defineStrings({
  en: {
    notice: 'Privacy notice',
    accept: 'Agree',
    decline: 'Disagree',
    declined:
      'Nothing has been collected. Huoyuan cannot work without this, so agree or close the app.',
    exportData: 'Export my data',
    exporting: 'Exporting…',
    exportPart: (part: number) => `Export file ${part}`,
    moreToExport: 'There is more than one file holds',
    deleteAccount: 'Delete account',
    notYet: 'It cannot be deleted yet',
    open: {
      payments: 'A checkout is unpaid. Pay or cancel it.',
      orders: 'Some orders are not delivered yet.',
      returns: 'A return or exchange is still open.',
      returnWindows:
        'Some orders were delivered in the last 7 days. Wait for their return window to close.',
      groups: 'A group buy is still open.',
      refunds: 'A refund is still on its way.',
    },
    erased: 'Erased for good',
    kept: 'Kept as transaction records',
    reseller: {
      erased:
        'Your sign-in and name, Address Book, cart, selection, forwards, storefront, messages and return photos.',
      kept: 'Orders with their sender and recipient, payments, returns and refunds. You can no longer open them.',
    },
    merchant: {
      erased:
        'Your sign-in and name, return address, drafts, product descriptions, videos and messages. Your products go off sale and your stream ends.',
      kept: 'Orders, returns, your shop’s name, and the titles and pictures of what was on sale. You can no longer open your statement, so have it paid first.',
    },
    question: {
      title: 'Delete your account?',
      message: 'This cannot be undone, and signs you out on every phone.',
      confirmLabel: 'Delete for good',
    },
  },
  zh: {
    notice: '隐私说明',
    accept: '同意',
    decline: '不同意',
    declined: '我们没有收集任何信息。不同意将无法使用货源，您可以同意或退出应用。',
    exportData: '导出我的数据',
    exporting: '正在导出…',
    exportPart: (part: number) => `导出第 ${part} 个文件`,
    moreToExport: '数据较多，一个文件放不下',
    deleteAccount: '注销账号',
    notYet: '暂时无法注销',
    open: {
      payments: '有待付款的订单，请先付款或取消。',
      orders: '还有订单未签收。',
      returns: '还有退换货未完成。',
      returnWindows: '有订单签收未满 7 天，请等待退换期结束。',
      groups: '还有拼团未结束。',
      refunds: '还有退款未到账。',
    },
    erased: '将永久删除',
    kept: '作为交易记录保留',
    reseller: {
      erased: '登录账号和昵称、地址簿、购物车、选品、转发记录、小店、消息和售后图片。',
      kept: '订单（含寄件人和收件人）、支付、售后和退款记录。注销后您将无法查看。',
    },
    merchant: {
      erased:
        '登录账号和昵称、退货地址、草稿、商品描述、视频和消息。商品将全部下架，直播随即结束。',
      kept: '订单、售后记录、店铺名称，以及上架过的商品的标题和图片。注销后无法查看对账单，请先结清货款。',
    },
    question: {
      title: '确定注销账号？',
      message: '注销后无法恢复，所有手机都将退出登录。',
      confirmLabel: '永久注销',
    },
  },
});
