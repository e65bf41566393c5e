import { defineStrings, plural } from '../../i18n/strings';

export const logisticsStrings = defineStrings({
  en: {
    shareLogistics: 'Share Logistics',
    forms: { text: 'Text', image: 'Image', link: 'Link' },
    confidential: 'Your customer sees you as the sender, and no supplier or price.',
    linkHint:
      'The page always shows the latest tracking. It needs no app, and shows no full phone number or address.',
    preview: 'Preview the page',
    notDrawn: 'The card could not be drawn.',
    copyTracking: 'Copy tracking',
    copyAgain: 'Copy again',
    copyAll: 'Copy all tracking',
    trackingCopied: (name: string) => `Tracking for ${name} copied`,
    checkoutCopied: (count: number) => `Tracking of ${plural(count, 'order')} copied`,
  },
  zh: {
    shareLogistics: '分享物流',
    forms: { text: '文字', image: '图片', link: '链接' },
    confidential: '顾客看到的寄件人是你，不含供货商和价格。',
    linkHint: '页面始终显示最新物流，无需安装应用，不显示完整手机号和地址。',
    preview: '预览页面',
    notDrawn: '物流卡片生成失败。',
    copyTracking: '复制物流',
    copyAgain: '再次复制',
    copyAll: '复制整批物流',
    trackingCopied: (name) => `已复制${name}的物流`,
    checkoutCopied: (count) => `已复制 ${count} 个订单的物流`,
  },
});
