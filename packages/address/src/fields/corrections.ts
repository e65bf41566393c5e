// Customers take back what they have written: 电话写错了 是159…, 不要寄这里了 改寄宁波市….
import { anyOf } from '../text/patterns';
import { isPhoneLike, ofKind, type Token } from '../tokens/token';

const CORRECTION = new RegExp(
  anyOf(
    '[写发打填说弄搞给]错 错了 不对 更正 应该是 [改换](?:[成为到寄发送了个]|一下|地址|电话|号) 搬(?:家了|到) 不是.{1,8}?是',
  ),
);
const DEAD_NUMBER = /[旧老新原]的?(?:号|电话|手机)|不用了|停[机用]|作废|别打|不要打/;
const HOUSE_NUMBER = /(?<!\d)\d{3,4}(?![\d码件元斤块])|\d(?:[号栋幢室楼]|单元)/;

const textOf = (tokens: readonly Token[], text: string): string =>
  text.slice(tokens[0]?.start, tokens.at(-1)?.end ?? 0);

const speakerOf = (tokens: readonly Token[], text: string): string | undefined =>
  ofKind(tokens, 'speaker').map(({ speaker }) => text.slice(speaker.start, speaker.end))[0];

/** Whether a group is no person of its own, but corrects one field of the person before it. */
function amends(before: readonly Token[], group: readonly Token[], text: string): boolean {
  if (!CORRECTION.test(textOf([...before.slice(-2), ...group], text))) return false;
  const speaker = speakerOf(group, text);
  if (group[0]?.kind === 'bullet' || (speaker && speaker !== speakerOf(before, text))) return false;
  if (ofKind(group, 'word').some(({ asName }) => asName >= 2.5)) return false;
  return !(group.some(isPhoneLike) && group.some(({ kind }) => kind === 'place'));
}

/** Joins each correction to the person it is about. Only one joins, so that groups stay small. */
export function joinCorrections(groups: readonly Token[][], text: string): Token[][] {
  const joined: Token[][] = [];
  groups.forEach((group, index) => {
    const before = groups[index - 1];
    if (before && before === joined.at(-1) && amends(before, group, text)) {
      joined[joined.length - 1] = [...before, ...group];
    } else joined.push(group);
  });
  return joined;
}

/** A whole new address replaces the old one. A new house number alone leaves the detail open. */
function withdrawnAddress(group: readonly Token[], correction: number, text: string): Token[] {
  const isDetail = (token: Token): boolean => token.kind === 'word' && token.asDetail > 0;
  const earlier = group.filter(({ start }) => start < correction);
  const place = earlier.find(({ kind }) => kind === 'place');
  if (!place) return [];

  const later = group.filter(({ end }) => end > correction);
  if (later.some(({ kind }) => kind === 'place')) {
    return earlier.filter((token) => token.kind === 'place' || isDetail(token));
  }
  const hasNewNumber = ofKind(later, 'word').some(({ start, end }) =>
    HOUSE_NUMBER.test(text.slice(Math.max(start, correction), end)),
  );
  if (!hasNewNumber) return [];
  return ofKind(group, 'word').filter(({ start, asName }) => start >= place.end && asName < 1.9);
}

/** The tokens that may fill no field, since the message itself casts doubt on them. */
export function findWithdrawn(group: readonly Token[], text: string): Token[] {
  const words = textOf(group, text);
  const correction = words.search(CORRECTION);
  const phones = ofKind(group, 'phone');
  const arePhonesInDoubt =
    phones.some(({ phone }) => phone !== phones[0]?.phone) &&
    (correction >= 0 || DEAD_NUMBER.test(words));
  const address =
    correction < 0 ? [] : withdrawnAddress(group, (group[0]?.start ?? 0) + correction, text);
  return [...(arePhonesInDoubt ? phones : []), ...address];
}
