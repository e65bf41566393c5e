import { anyOf, BREAKS, HAN } from '../text/patterns';
import { nameLikeness } from '../words/name-likeness';
import type { Scanner } from './scanner';
import type { Meaning } from './token';

const NUMBER_LABEL = anyOf(`
  身份证件?号?码? 证件号码? (?:订单|快递单?|物流单?|运单|交易|流水)编?号 单号 (?:银行)?卡号 账号 支付宝 qq号? 微信号 order\\s(?:no\\.?|id|number)`);
const LABELLED_NUMBER = new RegExp(
  `${NUMBER_LABEL}[\\]是为]?[ :]{0,4}[a-z\\d][a-z\\d_-]{4,39}|` +
    `${anyOf('邮政编码 邮编 zip(?:\\s?code)? post(?:al)?\\s?code')}[\\]是为]?[ :]{0,4}\\d{6}(?!\\d)`,
  'g',
);
const ID_NUMBER = /(?<!\d)\d{6}(?:19|20)\d\d[01]\d[0-3]\d{4}[\dx](?!\d)/g;

const EMAIL_OR_LINK =
  /(?<![\w.-])[\w.-]{1,64}@[\w-]{1,40}\.[a-z.]{2,12}|https?:\/\/[!-+\--~]{1,500}/g;

const COUNTRY = '(?:\\(\\+?86\\) ?|(?:\\+ ?|00)?86[ -]{0,2}|0(?=1[3-9]))';
const EXTENSION =
  '(?:(?: ?[,(]? ?(?:转|分机号?|ext\\.?)[ :]{0,2}(\\d{1,6})\\)?|(?:[-#_]|,(?=\\d{4}(?:[\\s,;]|$)))(\\d{3,5}))' +
  '(?![\\d号栋幢室楼弄]|-\\d))?';
const mobile = (before: string, digits: string): RegExp =>
  new RegExp(`${before}(${digits})(?!\\d)${EXTENSION}`, 'g');

const APART = `(?:(?:(?<!\\d)|(?=[+(]|86-))${COUNTRY}|(?<!\\d|(?:sf|yt|jt|jd[a-z\\d]{0,2})))`;
const USUAL_GROUPS = '1[3-9]\\d[ .-]{0,3}\\d{4}[ .-]{0,3}\\d{4}';
/** In order, so that in "1502 138 0000 1234" the room number is not read into the phone. */
const MOBILES = [
  mobile(APART, `${USUAL_GROUPS}|\\(1[3-9]\\d\\) ?\\d{4}[ -]?\\d{4}`),
  // Run on from a room number: 3栋150213800001234.
  mobile(
    `(?<=[路街道巷弄栋幢座楼层元园苑区厦场镇村][^${BREAKS}]{0,24}(?<!\\d)\\d{1,5})`,
    USUAL_GROUPS,
  ),
  mobile(
    APART,
    '(?=(?:\\d{2,8}[ -]){1,3}\\d{3}|(?:\\d ){10})1 ?[3-9](?:[ -]?\\d){9}(?![号栋幢室楼])',
  ),
];

const UNUSABLE_PHONE = new RegExp(
  `(?<![\\da-z])${COUNTRY}?(?:` +
    [
      '1\\d\\d[ -]?[*x]{3,6}[ -]?\\d{2,4}',
      '1\\d{2,6}[*x]{4,8}',
      '(?:\\(0\\d{2,3}\\)|0\\d{2,3})[ -]?\\d{3,4}[ -]?\\d{4}(?:[-转]\\d{1,5})?',
      '(?<![^\\s,;:话机])[2-9]\\d{6,7}(?![^\\s,;。])',
      '\\+\\d{1,3}(?:[ -]?\\d){7,11}',
      '[48]00-?\\d{3}-?\\d{4}',
      '1\\d\\d[ -]?\\d{4}[ -]?\\d{2,6}',
    ].join('|') +
    ')(?!\\d)',
  'g',
);

/** Shops repeat a privacy number's extension after the name and the address. */
const LOOSE_EXTENSION = new RegExp(
  `\\[(\\d{4})\\]|(?<=\\ufffc ?)\\((\\d{4})\\)|分机号?[ :]{0,2}(\\d{1,6})(?!\\d)|转(\\d{4})(?![\\d${HAN}])`,
  'g',
);

const MARKED_DIGITS = new RegExp(`\\((\\d{4})\\)|(?<=[${HAN}])[#-](\\d{4})(?![^${BREAKS}])`, 'g');

/** (1502) is a room after an address, but an extension after a name and wherever it then recurs. */
function claimExtensionsAfterNames(scanner: Scanner): void {
  let extension = '';
  scanner.claim(MARKED_DIGITS, ({ 1: bracketed, 2: marked, index, input }) => {
    const digits = bracketed ?? marked ?? '';
    const word =
      input
        .slice(Math.max(0, index - 5), index)
        .split(/[^\u3400-\u9fff]/)
        .at(-1) ?? '';
    if (nameLikeness(word) >= 2.5) extension = digits;
    return digits === extension ? { kind: 'extension', extension } : null;
  });
}

export function claimNumbers(scanner: Scanner): void {
  scanner.claim(LABELLED_NUMBER, { kind: 'aside' });
  scanner.claim(ID_NUMBER, { kind: 'aside' });
  scanner.claim(EMAIL_OR_LINK, { kind: 'aside' });
  // Most pastes have one plain phone, and the other patterns then need not even be compiled.
  const hasLongNumber = (): boolean => /\d[\d ().*x-]{6}/.test(scanner.rest);
  for (const pattern of MOBILES) {
    if (!hasLongNumber()) break;
    scanner.claim(pattern, ([, digits = '', spoken, attached]): Meaning => ({
      kind: 'phone',
      phone: digits.replace(/\D/g, ''),
      extension: spoken ?? attached ?? '',
    }));
  }
  if (hasLongNumber()) scanner.claim(UNUSABLE_PHONE, { kind: 'unusablePhone' });
  if (!/\d{4}|分机/.test(scanner.rest)) return;
  scanner.claim(LOOSE_EXTENSION, ([text]) => ({
    kind: 'extension',
    extension: text.replace(/\D/g, ''),
  }));
  claimExtensionsAfterNames(scanner);
}
