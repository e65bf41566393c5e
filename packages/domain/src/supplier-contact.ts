import { type Attrs, variantOf } from './variants';

export const CONTACT_KINDS = ['shopName', 'phone', 'wechat', 'link'] as const;
type ContactKind = (typeof CONTACT_KINDS)[number];

const INVISIBLE = /[\p{Cf}\p{Mn}\p{Me}]/gu;
const NOT_A_LETTER_OR_DIGIT = /[^\p{L}\p{N}]/gu;

const GAP = '[\\s\\-_.·*~—–,/]{0,3}';

/**
 * Numbers count only in the groups in which people write phones. Any eleven digits with gaps
 * would also catch a run of children's sizes, such as "130 140 150 16".
 */
const PHONES = [
  `1[3-9]\\d${GAP}\\d{4}${GAP}\\d{4}`,
  `1[3-9]\\d{2}${GAP}(?:\\d{3}${GAP}\\d{4}|\\d{4}${GAP}\\d{3})`,
  `1[\\s.-][3-9](?:[\\s.-]\\d){9}`,
  `0(?:10|2\\d|[3-9]\\d{2})\\)?${GAP}[2-9]\\d{2,3}${GAP}\\d{4}`,
  `[48]00${GAP}(?:\\d{3}-?\\d{4}|\\d{4}-\\d{3})`,
];

/** A WeChat id, or the QQ number that stands in for one. */
const ACCOUNT = '(?:[a-z][a-z\\d_-]{5,19}|\\d{6,})';

/** Ways of saying "get in touch", and the puns that sellers write for WeChat. */
const INVITATIONS = '联系(?:方式)?|[咨详]询|私[聊信]|[加+➕找v]我|加好友|➕[微薇v]|绿泡泡|卫星号|🛰';

const WECHAT_IDS = [
  `(?:微信|[薇威徽v]信|微x|[加+][微薇v]|扣扣)号?[^\\p{L}\\p{N}]{0,3}${ACCOUNT}`,
  // Model numbers begin with these letters too (VX2758, WX500), so something must set the id off.
  `(?<![a-z])(?:wechat|weixin|[wv]x|qq)(?:\\s?id)?[\\s号:=]{1,3}${ACCOUNT}`,
  `(?<![a-z\\d])[微薇v]\\s?:\\s?${ACCOUNT}`,
  `${ACCOUNT}[^\\p{L}\\p{N}]{0,3}(?:同微信?|微信(?:同?号)?)(?!\\p{L})`,
  // With no word around it an id reads like a model, such as "iphone15", so an invitation must lead it.
  `(?:${INVITATIONS})[^\\p{L}\\p{N}]{0,3}${ACCOUNT}`,
  'wxid_[a-z\\d]+',
];

const LINKS = [
  '[a-z]://',
  'www\\.[a-z\\d]',
  '[a-z\\d][.。点](?:com|cn|net|org)(?![a-z])',
  '[a-z]\\d*\\.(?:cc|co|io|me|hk|tw|top|vip|xyz|shop|store|site|link|app|club|ltd)(?![a-z])',
  '[a-z\\d]\\.[a-z]{2,}/[a-z\\d]',
];

const PATTERNS: [ContactKind, RegExp][] = [
  ['phone', new RegExp(`(?<!\\d)(?:(?:00)?86)?(?:${PHONES.join('|')})(?!\\d)`)],
  ['wechat', new RegExp(WECHAT_IDS.join('|'), 'u')],
  ['link', new RegExp(LINKS.join('|'))],
];

/** Full-width, circled and keycap characters read as their plain forms. */
function plain(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE, '').toLowerCase();
}

/** The characters that spell each digit from 0 to 9. */
const NUMERALS = [
  '零〇',
  '一壹幺',
  '二贰两',
  '三叁',
  '四肆',
  '五伍',
  '六陆',
  '七柒',
  '八捌',
  '九玖',
];

/** Before a measure word it is a count, as in 一件代发, and no part of the number that it follows. */
const SPELLED_DIGIT = new RegExp(`[${NUMERALS.join('')}](?![件个套双条包折])`, 'g');

function inDigits(text: string): string {
  return text.replace(SPELLED_DIGIT, (numeral) =>
    String(NUMERALS.findIndex((spellings) => spellings.includes(numeral))),
  );
}

/** Spaces and punctuation inside the name do not hide it, but "Lee" is not found in "sleeve". */
function holdsName(plainText: string, shopName: string): boolean {
  const name = plain(shopName).replace(NOT_A_LETTER_OR_DIGIT, '');
  if (name === '') return false;
  const start = /^[a-z]/.test(name) ? '(?<![a-z])' : '';
  const end = /[a-z]$/.test(name) ? '(?![a-z])' : '';
  return new RegExp(start + [...name].join('[^\\p{L}\\p{N}]*') + end, 'u').test(plainText);
}

/**
 * How a text would lead a reseller's customer to the supplier, or null. Titles and variants reach
 * customers word for word, so publishing holds them to this.
 */
export function supplierContactIn(text: string, shopName: string): ContactKind | null {
  const plainText = plain(text);
  if (holdsName(plainText, shopName)) return 'shopName';
  const readings = [plainText, inDigits(plainText)];
  const found = PATTERNS.find(([, pattern]) => readings.some((reading) => pattern.test(reading)));
  return found?.[0] ?? null;
}

/** An option's name and value can give the supplier away together: "微信" and an id. */
export function supplierContactInVariant(attrs: Attrs, shopName: string): ContactKind | null {
  const spelledOut = Object.entries(attrs).flat().join(' ');
  return supplierContactIn(variantOf(attrs), shopName) ?? supplierContactIn(spelledOut, shopName);
}
