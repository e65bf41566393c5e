import { defineStrings } from '../../i18n/strings';

export const inboxStrings = defineStrings({
  en: {
    inbox: 'Inbox',
    markAllRead: 'Mark all read',
    unread: 'Unread',
    andMore: (label: string, count: number) => `${label} and ${count - 1} more`,
    empty: 'Nothing new',
    emptyHint: 'News of your orders, refunds and returns arrives here.',
  },
  zh: {
    inbox: '消息',
    markAllRead: '全部已读',
    unread: '未读',
    andMore: (label, count) => `${label} 等 ${count} 单`,
    empty: '暂无消息',
    emptyHint: '订单、退款和售后的动态会显示在这里。',
  },
});
