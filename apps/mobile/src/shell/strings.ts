import { defineStrings } from '../i18n/strings';

export const shellStrings = defineStrings({
  en: {
    tabs: {
      Home: 'Home',
      LiveList: 'Live',
      Selection: 'Selection',
      Cart: 'Cart',
      Orders: 'Orders',
      MerchantOrders: 'Orders',
      MerchantProducts: 'Products',
      ReturnsInbox: 'Returns',
      GoLive: 'Go Live',
    },
    offline: 'You are offline. Showing what was loaded before.',
    notStarted: 'Your account could not be loaded. Try again.',
    crashed: 'Something went wrong on this screen.',
    resellersOnly: 'This link is for reseller accounts.',
  },
  zh: {
    tabs: {
      Home: '首页',
      LiveList: '直播',
      Selection: '选品',
      Cart: '购物车',
      Orders: '订单',
      MerchantOrders: '订单',
      MerchantProducts: '商品',
      ReturnsInbox: '售后',
      GoLive: '开播',
    },
    offline: '当前无网络，显示的是之前加载的内容。',
    notStarted: '账号加载失败，请重试。',
    crashed: '页面出错了。',
    resellersOnly: '该链接仅限分销商账号打开。',
  },
});
