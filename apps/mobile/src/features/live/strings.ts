import { defineStrings, plural } from '../../i18n/strings';

export const liveStrings = defineStrings({
  en: {
    live: 'Live',
    onAir: 'LIVE',
    viewers: (count: number) => `${count} watching`,
    likes: (count: number) => plural(count, 'like'),
    nobodyLive: 'Nobody is live right now',
    nobodyLiveHint: 'Streams appear here as soon as a supplier starts one.',
    offline: 'Live needs a connection',
    offlineHint: 'It comes back as soon as you are online.',
    ended: 'Stream ended',
    pinnedProducts: 'Pinned products',
  },
  zh: {
    live: '直播',
    onAir: '直播中',
    viewers: (count) => `${count} 人在看`,
    likes: (count) => `${count} 赞`,
    nobodyLive: '暂时没有直播',
    nobodyLiveHint: '商家开播后会显示在这里。',
    offline: '看直播需要联网',
    offlineHint: '网络恢复后即可继续观看。',
    ended: '直播已结束',
    pinnedProducts: '直播商品',
  },
});
