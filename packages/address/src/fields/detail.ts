import type { Spellings } from '../text/normalise';
import { GAPS, isLabel, type Token, type TokenOf } from '../tokens/token';
import { isChatter, isMerchandise, readsAsTalk, surnameLength } from '../words/likeness';

/** Written in place of an address that is the same as the one before. */
export const DITTO = '同上';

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

/** Whether a word carries on the address that the token before it is part of. */
function carriesOn(word: TokenOf<'word'>, text: string, opensDetail: boolean): boolean {
  if (word.gap === GAPS.none) return true;
  if (word.asDetail < 2 && isChatter(text)) return false;
  if (opensDetail) return true;
  if (word.gap >= GAPS.stop) return word.asDetail > 0;
  const isStray =
    text.length === 1 && (readsAsTalk(text) || (word.gap > GAPS.space && surnameLength(text) > 0));
  return word.asName < 3 && !isMerchandise(text) && !isStray;
}

/** Whether a word only leads up to the address (地址改一下 杭州市…) or to goods (上次买的红色M). */
function leadsElsewhere(index: number, tokens: readonly Token[], hasNumber: boolean): boolean {
  const [word, next] = tokens.slice(index, index + 2);
  if (word?.gap !== GAPS.none) return hasNumber && next?.kind === 'goods' && next.gap === GAPS.none;
  const firstPlace = tokens.findIndex(({ kind }) => kind === 'place');
  return isLabel(tokens[index - 1], 'address') && firstPlace > index;
}

/** English starts with the smallest part, so numbers before the street are the home's: "#1201, 8B, 3 Hai Road". */
function leadsIntoStreet(word: TokenOf<'word'>, tokens: readonly Token[], folded: string): boolean {
  if (!word.hasDigit) return false;
  const street = tokens
    .slice(tokens.indexOf(word) + 1)
    .find((token) => token.kind !== 'word' || token.gap >= GAPS.stop || isDetail(token));
  return isDetail(street) && /^[ -~]+$/.test(folded.slice(word.start, street?.end));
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
  tokens.forEach((token, index) => {
    if (places.includes(token) || isLabel(token, 'address')) {
      isInAddress = true;
      return;
    }
    if (token.kind === 'word' && !name.includes(token)) {
      const text = folded.slice(token.start, token.end);
      const opensDetail = detail.length === 0 || isLabel(tokens[index - 1], 'address');
      // Once the house has its number, a small one in a column or on a line of its own counts goods.
      const hasNumber = detail.some((part) => part.kind === 'word' && part.hasDigit);
      const isCount = hasNumber && token.gap >= GAPS.stop && /^\d\d?$/.test(text);
      const isPartOfOther = token.gap === GAPS.none && tokens[index - 1]?.kind === 'place';
      const isTalk =
        (token.asDetail === 0 || text.endsWith('的')) && leadsElsewhere(index, tokens, hasNumber);
      isInAddress = isInAddress
        ? (carriesOn(token, text, opensDetail) && !isCount && !isTalk && text !== DITTO) ||
          isInsideAddress(index, tokens)
        : (token.asDetail === 2 || leadsIntoStreet(token, tokens, folded)) &&
          !isPartOfOther &&
          !isChatter(text);
    } else isInAddress &&= token.kind === 'place' && token.gap < GAPS.line;
    if (isInAddress) detail.push(token);
  });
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
