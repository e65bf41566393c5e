import type { Phrase } from './language';

/** In the order in which a parcel meets them. */
export const TRACKING_KINDS = [
  'collected',
  'departed',
  'arrived',
  'in_transit',
  'out_for_delivery',
  'ready_for_pickup',
  'delivered',
  'problem',
] as const;
export type TrackingKind = (typeof TRACKING_KINDS)[number];

/** All that a customer is told of an event. The merchant's own text may name the shop. */
export const TRACKING_PHRASES: Record<TrackingKind, Phrase> = {
  collected: { en: 'Collected', zh: '已揽收' },
  departed: { en: 'Departed sorting center', zh: '已离开分拨中心' },
  arrived: { en: 'Arrived at sorting center', zh: '已到达分拨中心' },
  in_transit: { en: 'In transit', zh: '运输中' },
  out_for_delivery: { en: 'Out for delivery', zh: '派送中' },
  ready_for_pickup: { en: 'Ready for pickup', zh: '待取件' },
  delivered: { en: 'Delivered', zh: '已签收' },
  problem: { en: 'Delivery problem', zh: '物流异常' },
};

const TROUBLE =
  /异常|失败|拒收|拒签|退回|破损|丢失|滞留|问题件|无法|未能|fail|unable|undeliver|refused|damaged|\blost\b|exception|delivery problem|returned|delayed|could not/i;

/** "Will be delivered" and "签收前请验货" speak of a delivery that has not happened. */
const NOT_YET =
  /(预计|即将|将于|等待|待|尚未|还未|暂未|未|没有?|请)[^，。,.;；]{0,12}?(签收|送达|妥投)|(签收|送达)[前后时]|(\bnot|n't|\bbe)( yet| been)* (delivered|signed)/gi;

/** The first that matches decides, so later steps come before earlier ones. */
const WORDINGS: [TrackingKind, RegExp][] = [
  [
    'ready_for_pickup',
    /待取|取件码|自提|(驿站|快递柜|丰巢|代收点)已?(代收|签收)|ready for (pick|collect)/i,
  ],
  ['out_for_delivery', /正在.{0,6}派|派[送件]中|out for delivery|being delivered/i],
  [
    'delivered',
    /签收|妥投|已取[出走]|\bdelivered\b(?! to .{0,30}(hub|cent|facility|carrier|station))|signed (for|by)/i,
  ],
  ['ready_for_pickup', /驿站|快递柜|丰巢|代收点|locker|pick-?up point/i],
  ['out_for_delivery', /派[送件]/],
  ['collected', /揽[收件]|已收件|已取件|已收寄|collected|picked up/i],
  ['departed', /离开|已?发往|已发出|depart|\bleft\b/i],
  ['arrived', /到达|抵达|arriv/i],
];

/** Unclear text is "in transit". A false "delivered" would start the return window early. */
export function inferTrackingKind(text: string): TrackingKind {
  if (TROUBLE.test(text)) return 'problem';
  const happened = text.replace(NOT_YET, '');
  return WORDINGS.find(([, wording]) => wording.test(happened))?.[0] ?? 'in_transit';
}
