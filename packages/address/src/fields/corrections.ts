// Customers take back what they have written: 门牌写错了 是302, 不要寄这里了 改寄宁波市….
import { WHOLE_ADDRESS } from '../places/find-places';
import { anyOf } from '../text/patterns';
import { GAPS, has, ofKind, type Token, wordsOf } from '../tokens/token';
import { isPersonalName } from '../words/personal-names';
import type { IsOwn } from './subject';

export const CORRECTION = new RegExp(
  anyOf(`
    (?:[写发打填说弄搞给记][错反]|错(?=了))(?<!(?:[别勿]|不[要能])(?:再|给我)?[写发打填说弄搞给记寄送]?.)
    不对 [更纠]正 应该是 [少多漏][写打] [改换](?:[成为到寄发送了个]|一下|地址|电话|号)
    搬(?:家了|到) 不是.{1,12}?是 是.{1,12}?不是 (?:不好意思|抱歉).{0,6}?是 (?<!\\S)[哦噢啊](?=[\\s是不])(?!\\s对)
    新的?地址 的新(?:号|电话|手机) 我现在[在住] 以.{1,4}为准 门牌号?是 (?<![价格高重围共])是(?:\\d{3,4}(?![\\d元块斤码])|\\d{1,3}(?:[栋幢楼]|单元|号楼)) (?<!单)尾号 真名 不[姓叫] (?:名字|收[件货]人)就?[写填] 地址(?:不[用要]|作废)`),
);
const HOUSE_NUMBER =
  /(?<!\d|尾号.?)\d{3,4}(?![\d码件元斤块])|[\da-z一二三四五六七八九十](?:[号栋幢室楼座期]|单元)|[路街]$|小区/;
const OF_NAME = /名字|真名|姓|收[件货]人/;
export const OF_PHONE = /电话|手机|号码|(?<!单)尾号|[一二两三四\d]位/;
/** What is said around the right name: 是席涓, 改成王芳吧. */
const AROUND_NAME = /^.*(?:[是叫写]|[改换][成为])|[吧哦哈]$/g;

/** A message on both sides of its correction. */
interface Halves {
  earlier: readonly Token[];
  later: readonly Token[];
}

const isOfAddress = (token: Token): boolean =>
  token.kind === 'place' || (token.kind === 'word' && token.asDetail > 0 && token.asName < 3);
const nameIn = ({ start, end }: Token, text: string): string =>
  text.slice(start, end).replace(AROUND_NAME, '');

/** Only what follows a field can correct it: 地址改一下 may as well open the message. */
function splitAtCorrection(group: readonly Token[], text: string): Halves | null {
  const first = group.findIndex(({ kind }) => kind === 'phone' || kind === 'place');
  const offset = wordsOf(group.slice(first), text).search(CORRECTION);
  if (first < 0 || offset < 0) return null;
  let at = group.findIndex(
    (_, index) => wordsOf(group.slice(first, index + 1), text).length > offset,
  );
  // What comes just before may say what it is about: 名字|打错了, 是建设东路 少打了个字.
  let lineStart = at;
  while (group[lineStart]?.kind === 'word' && (group[lineStart]?.gap ?? 0) < GAPS.line) lineStart--;
  const opening = group[lineStart];
  if (opening?.kind === 'word' && /[是\d]/.test(text.charAt(opening.start))) at = lineStart;
  else if (group[at - 1]?.kind === 'label') at--;
  return { earlier: group.slice(0, at), later: group.slice(at) };
}

/** A whole new address replaces the old one. A new house number alone leaves the detail open. */
function withdrawnAddress({ earlier, later }: Halves, text: string): Token[] {
  const [place] = ofKind(earlier, 'place');
  if (!place) return [];
  if (has(later, 'place')) return earlier.filter(isOfAddress);
  if (!ofKind(later, 'word').some((word) => HOUSE_NUMBER.test(wordsOf([word], text)))) return [];
  return ofKind([...earlier, ...later], 'word').filter(
    ({ start, asName }) => start >= place.end && asName < 1.9,
  );
}

/** A whole new number is weighed against the old one later. A few new digits leave it open. */
function withdrawnPhones({ earlier, later }: Halves, text: string): Token[] {
  const isPartial =
    OF_PHONE.test(wordsOf(later, text)) && !has(later, 'phone') && !has(later, 'place');
  return isPartial ? ofKind(earlier, 'phone') : [];
}

function withdrawnNames({ earlier, later }: Halves, text: string): Token[] {
  const names = ofKind(earlier, 'word').filter(({ asName }) => asName >= 1.5);
  const talk = ofKind(later, 'word').filter(({ asDetail }) => asDetail === 0);
  const isNewName = (word: Token): boolean =>
    isPersonalName(nameIn(word, text)) && !wordsOf(names, text).includes(nameIn(word, text));
  const isAboutName = OF_NAME.test(wordsOf(later, text)) || talk.some(isNewName);
  return names.length > 0 && isAboutName ? [...names, ...talk] : [];
}

/** A new phone or address that may be another's, or another order's, is asked along with the old. */
function disputed({ earlier, later }: Halves, isOwn: IsOwn): Token[] {
  const group = [...earlier, ...later];
  const isDisputed = (kind: 'phone' | 'place'): boolean =>
    ofKind(later, kind).some((field) => {
      const isOnLaterLine = group.some(
        ({ start, gap }, at) => at > 0 && start <= field.start && gap >= GAPS.line,
      );
      return (has(earlier, kind) || isOnLaterLine) && !isOwn(field, later[0]);
    });
  const isRepeated =
    has(earlier, 'phone') && new Set(ofKind(group, 'phone').map(({ phone }) => phone)).size === 1;
  const isSecondOrder = [earlier, later].every((half) => has(half, 'place') && has(half, 'goods'));
  return [
    ...(!isRepeated && isDisputed('phone') ? ofKind(group, 'phone') : []),
    ...(isSecondOrder || isDisputed('place') ? group.filter(isOfAddress) : []),
  ];
}

/** Of two whole addresses for one person, such as office and home, nothing says which is meant. */
function rivalAddresses(tokens: readonly Token[], text: string): Token[] {
  const streets = ofKind(tokens, 'place').flatMap((place) => {
    const next = tokens[tokens.indexOf(place) + 1];
    const isStreet = next?.kind === 'word' && next.asDetail === 2 && next.hasDigit;
    return isStreet && place.chain.weight >= WHOLE_ADDRESS ? wordsOf([next], text) : [];
  });
  return new Set(streets).size > 1 ? tokens.filter(isOfAddress) : [];
}

/** The tokens that may fill no field, since the message itself casts doubt on them. */
export function findWithdrawn(group: readonly Token[], text: string, isOwn: IsOwn): Token[] {
  const halves = splitAtCorrection(group, text);
  const corrected = halves
    ? [
        ...withdrawnAddress(halves, text),
        ...withdrawnPhones(halves, text),
        ...withdrawnNames(halves, text),
        ...disputed(halves, isOwn),
      ]
    : [];
  const kept = group.filter((token) => !corrected.includes(token));
  return [...new Set([...corrected, ...rivalAddresses(kept, text)])];
}

/** The names that withdrawn words hold, the latest first. */
export const namesAmong = (withdrawn: readonly Token[], text: string): string[] =>
  ofKind(withdrawn, 'word')
    .map((word) => nameIn(word, text))
    .filter(isPersonalName)
    .reverse();
