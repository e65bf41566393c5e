import { COUNT, UNIT } from '../goods/vocabulary';
import type { Spellings } from '../text/normalise';
import { GAPS, isLabel, type Token, type TokenOf, wordsOf } from '../tokens/token';
import { surnameLength } from '../words/personal-names';
import { isChatter, isMerchandise, isSentence } from '../words/talk';

/** Written in place of an address that is the same as the one before. */
export const SAME = '(?:同上|一样|相同)';
const SAYS_SAME = new RegExp(`${SAME}[次回]?$`);

export const isDetail = (token: Token | undefined): boolean =>
  token?.kind === 'word' && token.asDetail === 2;

/** Whether more of one address stands on both sides of a word, as in 浦东新区 张江 高科 1号楼. */
export function isInsideAddress(index: number, tokens: readonly Token[]): boolean {
  const isJoined = (token: Token | undefined): boolean =>
    token?.kind === 'word' && token.gap < GAPS.stop;
  let [first, last] = [index, index];
  while (isJoined(tokens[first]) && first > 0) first--;
  while (isJoined(tokens[last + 1])) last++;
  return (
    tokens.slice(first, index).some((token) => token.kind === 'place' || isDetail(token)) &&
    tokens.slice(index + 1, last + 1).some(isDetail)
  );
}

/** An address that has come down to a room is finished, but for a landmark. */
const ROOM = /(?:室|(?:[栋幢座楼-]|单元) ?\d{1,4})$/;
const WHICH_DOOR = /^[a-z]$|[左右]|[东西南北里][边侧面头]|菜鸟/;

/** Whether a word carries on an address, of whose detail `soFar` is written. */
function carriesOn(word: TokenOf<'word'>, text: string, soFar: string): boolean {
  if (SAYS_SAME.test(text)) return false;
  const isOther = word.asDetail === 0 && (isMerchandise(text) || isSentence(text));
  if (word.gap === GAPS.none) return soFar === '' || !isOther;
  if ((word.asDetail < 2 && isChatter(text)) || isSentence(text)) return false;
  if (soFar === '') return true;
  // Once the house has its number, a small one in a column or on a line of its own counts goods.
  if (word.gap >= GAPS.stop)
    return word.asDetail > 0 && !(/\d/.test(soFar) && /^\d\d?$/.test(text));
  if (word.asDetail === 0 && ROOM.test(soFar) && !WHICH_DOOR.test(text)) return false;
  const isSurname = text.length === 1 && word.gap > GAPS.space && surnameLength(text) > 0;
  return word.asName < 3 && !isOther && !isSurname;
}

const OPENS_WITH_COUNT = new RegExp(`^(?:[各x×*] ?\\d|各?${COUNT}(?:${UNIT}|斤))`);

/** Whether the words from here on are what a count is of: 小雏菊 1.8米 一套. */
function leadsUpToCount(index: number, tokens: readonly Token[], folded: string): boolean {
  for (const token of tokens.slice(index + 1)) {
    if (token.gap > GAPS.space || isDetail(token)) return false;
    if (OPENS_WITH_COUNT.test(wordsOf([token], folded))) return true;
    if (token.kind !== 'word' || token.asName === 3) return false;
  }
  return false;
}

/** Whether a word only leads up to the address (地址改一下 杭州市…) or to goods (上次买的红色M). */
function leadsElsewhere(
  index: number,
  tokens: readonly Token[],
  folded: string,
  hasNumber: boolean,
): boolean {
  const [word, next] = tokens.slice(index, index + 2);
  if (word?.gap !== GAPS.none) {
    const touchesGoods = next?.kind === 'goods' && next.gap === GAPS.none;
    return hasNumber && (touchesGoods || leadsUpToCount(index, tokens, folded));
  }
  const firstPlace = tokens.findIndex(({ kind }) => kind === 'place');
  return isLabel(tokens[index - 1], 'address') && (hasNumber || firstPlace > index);
}

/** A shop can stand before its street, and in English so do the home's numbers: "#1201, 8B, 3 Hai Road". */
function leadsIntoStreet(word: TokenOf<'word'>, tokens: readonly Token[], folded: string): boolean {
  const street = tokens
    .slice(tokens.indexOf(word) + 1)
    .find((token) => token.kind !== 'word' || token.gap >= GAPS.stop || isDetail(token));
  if (!isDetail(street)) return false;
  return word.hasDigit ? /^[ -~]+$/.test(folded.slice(word.start, street?.end)) : word.asDetail > 0;
}

/** Whether a word after part of an address belongs to it too. `written` is the detail so far. */
function continuesAddress(
  word: TokenOf<'word'>,
  tokens: readonly Token[],
  written: string,
  folded: string,
): boolean {
  const index = tokens.indexOf(word);
  if (isInsideAddress(index, tokens)) return true;
  const text = folded.slice(word.start, word.end);
  // On a new line or after the room, the A102 of "A102 红色M" is an item code.
  const isCode = /^[a-z]{1,3}\d+$/.test(text) && (word.gap >= GAPS.line || ROOM.test(written));
  const next = tokens[index + 1];
  if (isCode && next?.kind === 'goods' && next.gap < GAPS.line) return false;
  const mayBeTalk = word.asDetail === 0 || text.endsWith('的');
  if (mayBeTalk && leadsElsewhere(index, tokens, folded, /\d/.test(written))) return false;
  return carriesOn(word, text, isLabel(tokens[index - 1], 'address') ? '' : written);
}

/** Whether a word that follows no part of an address is one by itself. */
function opensAddress(word: TokenOf<'word'>, tokens: readonly Token[], folded: string): boolean {
  const isPartOfOther =
    word.gap === GAPS.none && tokens[tokens.indexOf(word) - 1]?.kind === 'place';
  if (isPartOfOther || isChatter(folded.slice(word.start, word.end))) return false;
  return word.asDetail === 2 || leadsIntoStreet(word, tokens, folded);
}

/** The tokens of the detail: what follows the region, and whatever else can only be an address. */
export function chooseDetail(
  tokens: readonly Token[],
  places: readonly Token[],
  name: readonly Token[],
  folded: string,
): Token[] {
  const detail: Token[] = [];
  let isInAddress = false;
  for (const token of tokens) {
    if (places.includes(token) || isLabel(token, 'address')) {
      isInAddress = true;
      continue;
    }
    if (token.kind !== 'word' || name.includes(token)) {
      isInAddress &&= token.kind === 'place' && token.gap < GAPS.line;
    } else if (isInAddress) {
      isInAddress = continuesAddress(token, tokens, wordsOf(detail, folded), folded);
    } else isInAddress = opensAddress(token, tokens, folded);
    if (isInAddress) detail.push(token);
  }
  return detail;
}

/** The tokens' text. Marks between neighbours are kept where they belong to it, as in English. */
export function joinTokens(tokens: readonly Token[], { plain }: Spellings): string {
  let joined = '';
  tokens.forEach(({ start, end }, index) => {
    const between = plain.slice(tokens[index - 1]?.end ?? start, start);
    const isOwnMark = /^(?:[-/、+.()[\]_~#]{0,2}|\.?, )$/.test(between);
    joined += (isOwnMark ? between : ' ') + plain.slice(start, end);
    const closesBracket = isOwnMark && /[([]$/.test(between) && /[)\]]/.test(plain.charAt(end));
    if (closesBracket && tokens[index + 1]?.start !== end + 1) joined += plain.charAt(end);
  });
  return joined.trim();
}
