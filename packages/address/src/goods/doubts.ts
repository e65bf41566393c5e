// Words that were not understood, yet say that an order is not what its terms add up to.
import { anyOf } from '../text/patterns';
import type { IndexedProduct } from './product-index';
import { GOODS_NOUN, GOODS_WORD, UNIT } from './vocabulary';

/** 2-3件, 两三件, 1.5箱, 几件, 一打, one more for a friend, or no order any more. */
export const UNSURE_COUNT = new RegExp(
  anyOf(`
    (?<![\\da-z])\\d[-~到至或.]\\d\\d?${UNIT} [一二两三四五六七八][两二三四五六七八九]${UNIT} [几半](?:斤|${UNIT})
    [半一两\\d]打(?!电) 也[要来带买拿] 不要了 取消 退掉`),
);

const NUMERAL = '[\\d一二两俩三仨四五六七八九十百壹贰叁肆伍]';
/** Prices, dates, times and body measurements. */
const NOT_A_COUNT = new RegExp(
  anyOf(`
    (?:[¥第周]|星期|礼拜|身高|体重|[胸腰臀]围|米).?[\\d.]{0,6}${NUMERAL}
    [\\d.:]{0,6}${NUMERAL}{1,5}个?(?:[元块号日月天点岁年米分]|小时|星期|cm) \\d\\d?:\\d\\d
    (?:[4-9]\\d|\\d{3})(?:公?斤|kg) \\d{3}/\\d\\d (?<!${NUMERAL})[一1](?!${NUMERAL})`),
  'g',
);
const SOME_NUMERAL = new RegExp(NUMERAL);

/** Where no count was read, any number that is not plainly something else may be it: 3斤, 买二送一. */
export const mayHoldCount = (words: string): boolean =>
  SOME_NUMERAL.test(words.replace(NOT_A_COUNT, ''));

/** A count that cannot be told from the address's last number: 3栋2012件, "100号 2". */
export const COUNT_IN_DETAIL = /\d件$|[号室],? \d$/;

export const UNDECIDED = /或|还是|[改换][成为]|上次|上回|之前|原来|错了|不对|算了|不$/;

/** A remark that names a variant without ordering it: 没有红色就发蓝色. */
export const CONDITIONAL = /如果|要是|没有|没货|不要|不是|别|就/;

/** A kind of goods with the character that narrows it: 仔裤 of 牛仔裤, but only 裙 of 那条裙子. */
const KIND = new RegExp(
  `${GOODS_WORD}|${GOODS_NOUN}(?=子)|(?:(?!${UNIT})[^ -~的款那这要买色码])?${GOODS_NOUN}(?![子长])`,
  'g',
);
const ITEM_CODE = /(?<![a-z\d])(?!x\d)[a-z]{1,2}-?\d{2,5}(?![a-z\d])/;
const ITEM_CODE_AFTER_ROOM = /(?:\d{3}|室) [a-z]{1,2}\d{2,5}$/i;

/**
 * Whether the words that were not understood name goods that are none of these products.
 * @param detail The address's detail, which an unknown item code will have joined.
 */
export function namesOtherGoods(
  words: string,
  detail: string,
  products: readonly IndexedProduct[],
): boolean {
  const isKnown = (kind: string): boolean =>
    products.some(({ title }) => [...kind].every((character) => title.includes(character)));
  return (
    ITEM_CODE.test(words) ||
    ITEM_CODE_AFTER_ROOM.test(detail) ||
    !(words.match(KIND) ?? []).every(isKnown)
  );
}
