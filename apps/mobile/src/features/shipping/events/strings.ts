import { defineStrings, plural } from '../../../i18n/strings';

export const eventStrings = defineStrings({
  en: {
    addEvent: 'Add tracking event',
    location: 'Place (optional)',
    eventText: "Carrier's text (optional)",
    eventHint: 'Customers see only the step, the time and the city.',
    tapKind: 'Tap what happened',
    addAs: (phrase: string) => `Add as “${phrase}”`,
    eventAdded: (count: number) =>
      count
        ? `Event added to ${plural(count, 'order')}`
        : 'Already delivered, so nothing was added',
    deliverTitle: 'Has the parcel been delivered?',
    markDelivered: 'Mark as delivered',

    collectAll: (count: number) => `Mark ${count} as collected`,
    collectQuestion: (count: number) => ({
      title: `Has the carrier taken ${plural(count, 'parcel')}?`,
      message: 'This covers those shipped in the last 24 hours that have no tracking event yet.',
      confirmLabel: 'Mark as collected',
    }),
  },
  zh: {
    addEvent: '添加物流动态',
    location: '地点（选填）',
    eventText: '物流原文（选填）',
    eventHint: '顾客只会看到环节、时间和城市。',
    tapKind: '点选物流环节',
    addAs: (phrase) => `添加为“${phrase}”`,
    eventAdded: (count) => (count ? `已为 ${count} 单添加物流动态` : '包裹已签收，未添加动态'),
    deliverTitle: '包裹已签收？',
    markDelivered: '确认签收',

    collectAll: (count) => `${count} 单标记为已揽收`,
    collectQuestion: (count) => ({
      title: `快递已取走这 ${count} 个包裹？`,
      message: '包括 24 小时内发货、还没有物流动态的全部订单。',
      confirmLabel: '确认揽收',
    }),
  },
});
