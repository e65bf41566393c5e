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
  /异常|失败|不成功|拒收|拒签|退回|破损|丢失|滞留|(?<!(揽[收件]|已收[件寄取]|可能).*)延误|问题件|(?<![尚还暂])未妥投|无法|未能|fail|unable|undeliver|refused|damaged|\blost\b|exception|delivery problem|returned|delayed|could not/i;

const IN_CLAUSE = '[^，。；！,.;!]';

/** 如 and 若 alone also begin names, such as 如皋 and 若羌. */
const CONDITION = '[如若]([果有遇需已未无非因对您你超逾]|[发出]现|快件|包裹|物流|外?包装)';

/** Parcels are both handed in and fetched at these, so the name alone says little. */
const PICKUP_POINT =
  '(驿站|快递柜|智能柜|快递超市|丰巢|兔喜|代收点|自提[点柜]|locker|pick-?up point)';

/** The rest of a name such as 菜鸟驿站麓谷店, short of any word that the parcel was fetched. */
const BRANCH = `((?!本人|[您凭取])${IN_CLAUSE}){0,30}`;

const PICKUP_CODE = '(取件|[取提]货)码';

function either(...patterns: (RegExp | string)[]): RegExp {
  const sources = patterns.map((each) => (typeof each === 'string' ? each : each.source));
  return new RegExp(sources.join('|'), 'i');
}

/** What carriers add to an event, about trouble that has not happened. */
const ADVICE = either(
  // A condition and what follows from it, up to the next report: "如有破损，可拒收".
  `${CONDITION}${IN_CLAUSE}*([，,](?!${IN_CLAUSE}*(已|正在))${IN_CLAUSE}*)*`,
  `[，。；！,.;!\\s][有遇]${IN_CLAUSE}{0,8}[请可]`,
  // A condition without its "if": "物流异常请致电", "破损可拒收".
  /(物流异常|((异常|破损|丢失|延误)[、或]?){1,4}等?问题)[请可]|破损[请可]拒[收签]/,
  /\b(if|in case|to report)\b[^.;!]*/,
  // A warning: "逾期将退回".
  `(以免|避免|以防|否则|(逾期|超时|未取)[将会])${IN_CLAUSE}{0,8}?(${TROUBLE.source})+`,
  /\bor it will be (returned|delayed)/,
  // A denial: "外包装无破损".
  /(无|没有|未发现|未见)(任何|明显)?(异常|破损)+|\b(un|not )damaged/,
);

/** "Will be delivered" and "签收前请验货" speak of a step that has not happened. */
const NOT_YET = either(
  `(预计|即将|将于|等待|待|尚未|还未|暂未|未|没有?|请)${IN_CLAUSE}{0,12}?(签收|送达|妥投)`,
  `(预计|即将|等待)${IN_CLAUSE}{0,12}?(派[送件]|到达|抵达)`,
  `(?<!已)将[送放存]${IN_CLAUSE}{0,16}${PICKUP_POINT}`,
  /(签收|送达)[前后时]|(\bnot|n't|\bbe)( yet| been)* (delivered|signed)/,
);

/**
 * The first that matches decides. Later steps come before earlier ones, and words for what was done
 * come before those that may only name a place or a person.
 */
const WORDINGS: [TrackingKind, RegExp][] = [
  [
    'delivered',
    either(
      `(您|用户|客户|收件人|本人)已([从凭]${IN_CLAUSE}{0,16})?取(出|走|件(?!码))`,
      `(已|签收人)凭${PICKUP_CODE}签收`,
    ),
  ],
  [
    'ready_for_pickup',
    either(
      /待取|请(及时|尽快)(领取|取件)|自提(?![点柜])|ready for (pick|collect)/,
      `(?<!揽[收件].*)${PICKUP_CODE}`,
      `${PICKUP_POINT}${BRANCH}(代签|代收(?!点)|签收(?!人))`,
      `签收人[：:是为](?! ?本人)${IN_CLAUSE}{0,12}${PICKUP_POINT}`,
      `^(?=.*${PICKUP_POINT}).*\\bbe (collected|picked up)`,
    ),
  ],
  [
    'out_for_delivery',
    /正在.{0,6}(派|配送(?!中心|站))|派[送件]中(?!心)|安排投递|out for delivery|being delivered/i,
  ],
  [
    'delivered',
    /签收|妥投|(?<!员.{0,8})已取[出走]|\bdelivered\b(?! to .{0,30}(hub|cent|facility|carrier|station|locker|point))|signed (for|by)/i,
  ],
  ['collected', /揽[收件]|已收[件寄取]|已取[件走]|collected|picked up/i],
  ['ready_for_pickup', either(`([存放至到入]|\\b(in|at|to)\\b)${IN_CLAUSE}{0,30}${PICKUP_POINT}`)],
  ['delivered', either(`^(?!.*${PICKUP_POINT}).*已派送成功`)],
  ['out_for_delivery', /派[送件](?![部站点]|中心|网点)/],
  ['departed', /离开|发往|已发出|depart|\bleft\b/i],
  ['ready_for_pickup', either(PICKUP_POINT)],
  ['arrived', /到达|抵达|arriv/i],
];

function without(pattern: RegExp, text: string): string {
  return text.replace(new RegExp(pattern, 'gi'), '，');
}

/** Unclear text is "in transit". A false "delivered" would start the return window early. */
export function inferTrackingKind(text: string): TrackingKind {
  const report = without(ADVICE, text);
  if (TROUBLE.test(report)) return 'problem';
  const happened = without(NOT_YET, report);
  return WORDINGS.find(([, wording]) => wording.test(happened))?.[0] ?? 'in_transit';
}
