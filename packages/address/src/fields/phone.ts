import { anyOf } from '../text/patterns';
import { GAPS, ofKind, type Token, type TokenOf, wordsOf } from '../tokens/token';
import type { IsOwn } from './subject';

interface ChosenPhone {
  phone: string;
  extension: string;
  tokens: Token[];
  candidates: string[];
}

const DEAD = new RegExp(anyOf('不用了 停[机用] 作废 注销 别打 不要打 [是写打发]错[的了]$'));
const FORMER = /[旧老原](?:来|先)?的?(?:号|电话|手机|$)|[之以]前|不是$/;
const SPARE =
  /备用|不通|[没不]人?接|关机|不[在上到]|紧急|或|微信|下单|家人|我的(?:电话|手机|号码?)[是:]?$/;
const MEANT =
  /常用|收[货件]人?(?:电话|手机)|新的?(?:号|电话|手机)|[改换][成为]|应该是|正确|更正|错了.{0,2}是/;
/** Said after a number that may replace an earlier one: 用这个号, 刚才那个是旧的. */
export const SUPERSEDES = /[用打留]这个|是[新旧]的|[新旧]的?(?:号|电话|手机)/;

/** The talk and labels that stand on one side of a phone, up to the next field. */
function wordsBeside(phone: Token, step: 1 | -1, tokens: readonly Token[], text: string): string {
  let words = '';
  for (let at = tokens.indexOf(phone) + step; ; at += step) {
    const token = tokens[at];
    const isTalk = token?.kind === 'word' && token.asName < 3 && token.asDetail < 2;
    if (!token || !(isTalk || token.kind === 'label' || token.kind === 'remark')) return words;
    const word = text.slice(token.start, token.end);
    if (step > 0) return token.gap <= GAPS.space ? word : '';
    words = word + words;
  }
}

/** How strongly the words around a phone say that it is the one to ring. */
function standing(phone: Token, tokens: readonly Token[], text: string): number {
  const before = wordsBeside(phone, -1, tokens, text);
  const after = wordsBeside(phone, 1, tokens, text);
  if (MEANT.test(before)) return 1;
  if (FORMER.test(before) || DEAD.test(after)) return -2;
  const isLast = ofKind(tokens, 'phone').at(-1) === phone;
  return SPARE.test(before) || (after === '备用' && (isLast || text[phone.end] === '(')) ? -1 : 0;
}

/** Of several numbers, the one that the message prefers; undefined if it does not say. */
function mainPhone(
  tokens: readonly Token[],
  text: string,
  isOwn: IsOwn,
): TokenOf<'phone'> | undefined {
  const phones = ofKind(tokens, 'phone');
  if (phones.every(({ phone }) => phone === phones[0]?.phone)) return phones[0];
  const standings = phones.map((phone) => standing(phone, tokens, text));
  const isPromoted = (phone: Token): boolean => phone !== phones[0] || standings[0] === 1;
  const [first, ...equals] = phones.filter((_, at) => standings[at] === Math.max(...standings));
  if (!first || (isPromoted(first) && !isOwn(first))) return undefined;
  const supersedes = (other: Token): boolean =>
    SUPERSEDES.test(wordsOf(tokens.slice(tokens.indexOf(other)).slice(1, 3), text));
  // Whoever lists numbers side by side gives the main one first.
  const yields = (other: TokenOf<'phone'>, at: number): boolean =>
    other.phone === first.phone ||
    (tokens.indexOf(other) === tokens.indexOf(first) + at + 1 && !supersedes(other));
  return equals.every(yields) ? first : undefined;
}

/** Mobile numbers that are in doubt, or were given as something else, such as a WeChat id. */
function candidatesIn(tokens: readonly Token[], text: string): string[] {
  const phones = tokens.flatMap((token) =>
    token.kind === 'phone'
      ? token.phone
      : (text.slice(token.start, token.end).match(/(?<!\d)1[3-9]\d{9}(?!\d)/g) ?? []),
  );
  // A correction comes after what it corrects.
  return [...new Set(phones.reverse())];
}

/** @param withdrawn Tokens that may only be offered. */
export function choosePhone(
  tokens: readonly Token[],
  withdrawn: readonly Token[],
  text: string,
  isOwn: IsOwn,
): ChosenPhone {
  const phone = mainPhone(tokens, text, isOwn)?.phone ?? '';
  const dialled = [
    ...ofKind(tokens, 'phone').filter((each) => each.phone === phone),
    ...ofKind(tokens, 'extension'),
  ];
  const extension = dialled.find((each) => each.extension)?.extension ?? '';
  return {
    phone,
    extension,
    tokens: dialled.filter((each) => !each.extension || each.extension === extension),
    candidates: phone ? [] : candidatesIn([...tokens, ...withdrawn], text),
  };
}
