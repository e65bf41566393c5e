import type { Phrase } from './language';

/** Kuaidi100's codes. The list is closed because a carrier's name is shown to customers. */
export const CARRIERS = [
  'zhongtong',
  'yuantong',
  'shentong',
  'yunda',
  'jtexpress',
  'shunfeng',
  'jd',
  'youzhengguonei',
  'ems',
  'debangkuaidi',
  'other',
] as const;
export type Carrier = (typeof CARRIERS)[number];

export const CARRIER_NAMES: Record<Carrier, Phrase> = {
  zhongtong: { en: 'ZTO', zh: '中通快递' },
  yuantong: { en: 'YTO', zh: '圆通速递' },
  shentong: { en: 'STO', zh: '申通快递' },
  yunda: { en: 'Yunda', zh: '韵达快递' },
  jtexpress: { en: 'J&T', zh: '极兔速递' },
  shunfeng: { en: 'SF Express', zh: '顺丰速运' },
  jd: { en: 'JD', zh: '京东快递' },
  youzhengguonei: { en: 'China Post', zh: '邮政快递包裹' },
  ems: { en: 'EMS', zh: 'EMS' },
  debangkuaidi: { en: 'Deppon', zh: '德邦快递' },
  other: { en: 'Other carrier', zh: '其他快递' },
};

/** Shapes overlap and change, so the narrower come first, and none ever refuses a number. */
const USUAL_NUMBERS: [Carrier, RegExp][] = [
  ['zhongtong', /^7[3-68]\d{12}$/],
  ['yuantong', /^YT\d{13}$/],
  ['shentong', /^77\d{13}$/],
  ['yunda', /^[34](\d{12}|\d{14})$/],
  ['jtexpress', /^JT\d{13}$/],
  ['shunfeng', /^(SF\d{13}|\d{12})$/],
  ['jd', /^JD\w{2}\d{11}$/],
  ['youzhengguonei', /^[189]\d{12}$/],
  ['ems', /^(\d{13}|[A-Z]{2}\d{9}CN)$/],
  ['debangkuaidi', /^DPK\d{12}$/],
];

/** EMS comes before the post office, since people write it 邮政EMS. */
const SPELLINGS: [Carrier, RegExp][] = [
  ['zhongtong', /中通|^zto|^zhongtong/],
  ['yuantong', /[圆圓]通|^yto|^yuantong/],
  ['shentong', /申通|^sto\b|^shentong/],
  ['yunda', /韵达|韻達|^yd$|^yunda/],
  ['jtexpress', /[极極]兔|^j&?t|^jitu/],
  ['shunfeng', /顺丰|順豐|^sf|^shunfeng/],
  ['jd', /京[东東]|^jd|^jingdong/],
  ['ems', /\bems\b|特快专递/],
  ['youzhengguonei', /[邮郵]政|^china ?post|^youzheng/],
  ['debangkuaidi', /德邦|^deppon|^debang/],
];

function firstMatch(patterns: [Carrier, RegExp][], text: string): Carrier | undefined {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

/** A tracking or order number as it is stored: upper case, without the gaps that people type. */
export function tidyNumber(typed: string): string {
  const [first = '', ...others] = typed
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .split(/[\s-]+/);
  const rest = others.join('');
  // In "ZTO 78123456789012" the word is no part of the number. Its gap stays, so it is refused.
  const startsWithWord =
    /^[A-Z]+$/.test(first) &&
    firstMatch(USUAL_NUMBERS, rest) &&
    !firstMatch(USUAL_NUMBERS, first + rest);
  return startsWithWord ? `${first} ${rest}` : first + rest;
}

const MIN_TRACKING_LENGTH = 6;
export const MAX_TRACKING_LENGTH = 32;

/** Not any letters before a mobile number: JD's numbers end in eleven digits, which may look like one. */
const CONTACTS = [
  /^1[3-9]\d{9}$/,
  /^(WX|VX|V|TEL|PHONE|MOBILE|CALL)(86)?1[3-9]\d{9}$/,
  /^1[3-9]\d{9}(WX|VX)$/,
  /^QQ[1-9]\d{4,10}$/,
  /WEIXIN|WECHAT|^WXID/,
];

/** Of a tidied number. A phone or an account is none: it would lead customers to the supplier. */
export function isTrackingNumber(number: string): boolean {
  return (
    number.length >= MIN_TRACKING_LENGTH &&
    number.length <= MAX_TRACKING_LENGTH &&
    /^[A-Z]*\d[A-Z\d]*$/.test(number) &&
    !CONTACTS.some((contact) => contact.test(number))
  );
}

export function suggestCarrier(typed: string): Carrier | undefined {
  return firstMatch(USUAL_NUMBERS, tidyNumber(typed));
}

/** The carrier that was named, or else the one that the number suggests. */
export function carrierOf(given: { trackingNo: string; carrier?: Carrier }): Carrier {
  return given.carrier ?? suggestCarrier(given.trackingNo) ?? 'other';
}

/** The carrier that a spreadsheet's cell names. */
export function carrierNamed(name: string): Carrier | undefined {
  return firstMatch(SPELLINGS, name.normalize('NFKC').trim().toLowerCase());
}
