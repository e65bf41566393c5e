import { defineStrings } from '../../i18n/strings';

/** Counts from here up are shortened, so that a busy room's badges stay on one line. */
const MANY = 10_000;

function inUnitsOf(unit: number, count: number): number {
  return Math.floor((count * 10) / unit) / 10;
}

function inEnglish(count: number): string {
  if (count < MANY) return `${count}`;
  return count < 1_000_000 ? `${inUnitsOf(1000, count)}K` : `${inUnitsOf(1_000_000, count)}M`;
}

function inChinese(count: number): string {
  return count < MANY ? `${count}` : `${inUnitsOf(10_000, count)}万`;
}

export const liveStrings = defineStrings({
  en: {
    live: 'Live',
    onAir: 'LIVE',
    viewers: (count: number) => `${inEnglish(count)} watching`,
    likes: (count: number) => (count === 1 ? '1 like' : `${inEnglish(count)} likes`),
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
    viewers: (count) => `${inChinese(count)} 人在看`,
    likes: (count) => `${inChinese(count)} 赞`,
    nobodyLive: '暂时没有直播',
    nobodyLiveHint: '供货商开播后会显示在这里。',
    offline: '看直播需要联网',
    offlineHint: '网络恢复后即可继续观看。',
    ended: '直播已结束',
    pinnedProducts: '直播商品',
  },
});
