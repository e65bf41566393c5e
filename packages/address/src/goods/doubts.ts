// Words that were not understood, yet say that an order is not what its terms add up to.
import { isDetail } from '../fields/detail';
import type { Recipient } from '../recipient';
import { anyOf } from '../text/patterns';
import { isMerchandise } from '../words/talk';
import { besideTerms, isUnread, mentionedTerms, type ReadToken } from './clauses';
import { isThing } from './other-goods';
import type { IndexedProduct } from './product-index';
import { NUMERALS, UNIT } from './vocabulary';

/** 2-3件, 两三件, 1.5箱, 几件, 一打, one more for a friend, or no order any more. */
const UNSURE_COUNT = new RegExp(
  anyOf(`
    (?<![\\da-z])\\d[-~到至或.]\\d\\d?${UNIT} [一二两三四五六七八][两二三四五六七八九]${UNIT} [几半](?:斤|${UNIT})
    [半一两\\d][打手](?![电机]) 也[要来带买拿] [双两]份 [翻加]倍 数量[改换] 分别 分开?[寄发] 分.个地址
    不[要买]了 取消 退[掉了款] 先别发 先不[发要买] 考虑 待定 再说 等等 问[问下]`),
);

const NUMERAL = `[${NUMERALS}]`;
/** Prices, dates, times and body measurements. */
const NOT_A_COUNT = new RegExp(
  anyOf(`
    (?:[¥第周]|转账?|付款?|红包|星期|礼拜|身高|体重|[胸腰臀]围|米).?[\\d.]{0,6}${NUMERAL}
    [\\d.:]{0,6}${NUMERAL}{1,5}个?(?:[元块号日月天点岁年米分]|小时|星期|地址|cm) \\d\\d?:\\d\\d
    (?:[4-9]\\d|\\d{3})(?:公?斤|kg) \\d{3}/\\d\\d (?<!${NUMERAL})[一1](?!${NUMERAL})`),
  'g',
);
const SOME_NUMERAL = new RegExp(NUMERAL);

/** A count that cannot be told from the address's last number: 3栋2012件, "100号 2". */
const COUNT_IN_DETAIL = /\d件$|[号室],? \d$/;
/** The message that a reply quotes may hold the count that the reply agrees to. */
const QUOTED_COUNT = new RegExp(`^(?:\\[|引用).*:.*${NUMERAL}${UNIT}`);
const CONTENTS = new RegExp(`(?<=[2-9]|\\d\\d)${UNIT}(?!套)`, 'g');
/** Gives the count by pointing at another order, or at a price. */
const AS_ELSEWHERE = /(?<!地址.?)同上|一样|同样|照旧|老样子|老规矩|剩[下余]|其[余他]|[元块]钱?的/;
const UNDECIDED = /或|还是|[改换][成为]|上次|上回|之前|原来|错了|不对|算了|哪个|就|不$/;
/** Changes or queries a size or a colour without naming another. */
const SHIFTED = /[大小]一?个?[码号]|[大小]一点|(?:换|啥|什么|哪)个?(?:颜?色|尺?码)/;

const isName = ({ token }: ReadToken): boolean => token.kind === 'word' && token.asName >= 2;

/** In "连衣裙 红色M 蜂蜜 2瓶", the first count may be for goods that are not on offer. */
function countsOtherGoods(read: readonly ReadToken[]): boolean {
  const at = read.findIndex(({ terms }) => terms.some(({ kind }) => kind === 'quantity'));
  const before = read[at - 1];
  if (!before || before.terms.length > 0 || read[at]?.terms[0]?.kind !== 'quantity') return false;
  const followsGoods = read.slice(0, at).some(({ terms }) => terms.length > 0);
  return followsGoods && isUnread(before) && isThing(before.words);
}

/** Whether the counts that were read may not be the ones meant. */
export const doubtsCounts = (read: readonly ReadToken[], said: string): boolean =>
  UNSURE_COUNT.test(said) ||
  countsOtherGoods(read) ||
  read.some(({ hasLooseCount }) => hasLooseCount) ||
  mentionedTerms(read).some(({ kind }) => kind === 'quantity');

/** Of 抽纸 整箱24包, an order for 48包 is hardly for 48 boxes. */
export function countsContents(
  read: readonly ReadToken[],
  products: readonly IndexedProduct[],
): boolean {
  const units = read.flatMap(({ words, terms }) =>
    terms.flatMap((term) => (term.kind === 'quantity' ? words.charAt(term.end - 1) : [])),
  );
  const [product, other] = products;
  return !other && (product?.title.match(CONTENTS) ?? []).some((unit) => units.includes(unit));
}

/** Where no count was read, any number that is not plainly something else may be it: 3斤, 买二送一. */
export function mayHideCount(read: readonly ReadToken[], { detail, ignored }: Recipient): boolean {
  const holdsCount = ({ words }: ReadToken): boolean =>
    SOME_NUMERAL.test(words.replace(NOT_A_COUNT, '')) || AS_ELSEWHERE.test(words);
  // The numbers of an address that was taken back count nothing.
  const isStreet = ({ token, words }: ReadToken, at: number): boolean =>
    isDetail(token) && read[at - 1]?.token.kind === 'place' && !COUNT_IN_DETAIL.test(words);
  return (
    COUNT_IN_DETAIL.test(detail) ||
    ignored.some((words) => QUOTED_COUNT.test(words)) ||
    read.some(
      (each, at) => !each.isSpent && !isName(each) && !isStreet(each, at) && holdsCount(each),
    )
  );
}

/** Whether several items are alternatives or corrections. Without counts, any talk after one can make them so. */
export function wavers(read: readonly ReadToken[], isEachCounted: boolean): boolean {
  if (read.some(({ token, words }) => token.kind !== 'remark' && UNDECIDED.test(words)))
    return true;
  const comments = (each: ReadToken, at: number): boolean =>
    isUnread(each) &&
    !isName(each) &&
    !isMerchandise(each.words) &&
    Boolean(read[at - 1]?.terms.length);
  return !isEachCounted && read.some(comments);
}

/** Whether a variant that was read may not be the one meant. */
export const doubtsVariant = (read: readonly ReadToken[]): boolean =>
  mentionedTerms(read).some(({ kind }) => kind === 'choice') ||
  read.some((each) => !each.isSpent && SHIFTED.test(besideTerms(each)));
