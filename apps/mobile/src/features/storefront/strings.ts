import { defineStrings, plural } from '../../i18n/strings';

export const storefrontStrings = defineStrings({
  en: {
    title: 'Storefront',
    off: 'Your storefront is off',
    offHint:
      'Give customers a page of your selection, under your name and at your prices. They need no app, and see neither your suppliers nor your costs.',
    switchOn: 'Switch on',
    ways: { code: 'QR code', link: 'Link' },
    code: 'QR code of your storefront',
    codeHint: 'Scan, or press and hold in WeChat, to see my goods',
    codeFailed: 'The QR code could not be drawn',
    invitation: (name: string, link: string) => `${name}: see my latest goods\n${link}`,
    view: 'See it as a customer',
    shown: (count: number) => `${plural(count, 'product')} shown`,
    leftOut: (count: number) => `${count} left out: withdrawn, or not for forwarding`,
    unpriced: (count: number) =>
      `No price is shown for ${plural(count, 'product')} without a markup, since it would be your cost.`,
    switchOff: 'Switch off',
    switchOffTitle: 'Switch off your storefront?',
    switchOffMessage:
      'The link and QR code that you have shared stop working for good. Switching on again gives you new ones.',
  },
  zh: {
    title: '我的小店',
    off: '小店还没有开启',
    offHint:
      '把选品做成一个网页发给顾客，显示你的店名和售价。顾客不用装 App，也看不到供货商和进价。',
    switchOn: '开启小店',
    ways: { code: '二维码', link: '链接' },
    code: '小店二维码',
    codeHint: '扫码或在微信里长按识别，看看我的好物',
    codeFailed: '二维码没有生成成功',
    invitation: (name, link) => `${name}：来看看我的最新好物\n${link}`,
    view: '看看顾客看到的样子',
    shown: (count) => `展示 ${count} 件商品`,
    leftOut: (count) => `${count} 件已下架或不可转发，不会展示`,
    unpriced: (count) => `${count} 件商品没有加价，为了不暴露进价，小店里不显示价格。`,
    switchOff: '关闭小店',
    switchOffTitle: '关闭小店？',
    switchOffMessage: '已经发出去的链接和二维码会永久失效。再次开启时会生成新的。',
  },
});
