// Whom a new phone or address is for. It replaces the old one only when that is certain.
import { anyOf, HAN } from '../text/patterns';
import { GAPS, isField, isPhoneLike, ofKind, type Token, wordsOf } from '../tokens/token';
import { nameLikeness } from '../words/name-likeness';
import { isShapedLikeName } from '../words/personal-names';

/** Asks for one more parcel: 再寄一份给我妈, 我也要, 漏了一单. */
export const ANOTHER_ORDER =
  /[再也还另][要寄发来买送带](?!一?[遍次下])|[再也还]给|另[外一]|[加补漏].{0,3}[单份]|[寄发送]一[份件个套箱盒]/;

/** All that a correction holds when it points at nobody. Any other word may say whose it is. */
const IMPERSONAL = new RegExp(
  anyOf(`
    不好意思 抱歉 对不起 sorry 麻烦你? 谢谢 辛苦 老板娘? 刚[才刚]?(?:那个)? 之前 原来 现在 以后 已经 应该 正确 [更纠]正 为准 作废 注销 停机
    电话 手机 号码? 地址 收[货件]人? 公司 单位 学校 这[个里边] 一下 还是 常用 帮[我忙] 重新 尽快 我(?!的) (?<=\\S)的
    [写发打填说弄搞记错了不对是改换成为到寄送往个新旧原搬家在住用要别请把就亲姐哦噢啊呀哎哈吧啦嗯好] [^a-z\\d${HAN}]`),
);
const SOMEONE_ELSE =
  /[他她妈爸]|我[姐妹哥弟]|老[公婆]|婆婆|儿子|女儿|朋友|同[事学]|闺蜜|客户|上[次回]|第.[个单位]/;

const POINTS_BACK = new RegExp(`[的那第]|${SOMEONE_ELSE.source}|${ANOTHER_ORDER.source}`);

/** The talk around a field: back to the line of the field before, or to `from`, and on to the next field. */
function talkAround(field: Token, from: Token, group: readonly Token[], text: string): Token[] {
  const at = group.indexOf(field);
  let start = Math.min(at, group.indexOf(from));
  let lineStart: number | undefined;
  for (; start >= 0; start--) {
    if ((group[start]?.gap ?? 0) >= GAPS.stop) lineStart = start;
    if (isField(group[start - 1])) break;
  }
  let end = at + 1;
  while (end < group.length && !isField(group[end])) end++;

  let isInAddress = false;
  return group.filter((token, index) => {
    const isPart = token.kind === 'word' && token.asDetail > 0 && token.gap < GAPS.line;
    isInAddress = token.kind === 'place' || (isInAddress && isPart);
    if (index < (lineStart ?? start) || index >= end || isInAddress) return false;
    const words = wordsOf([token], text);
    // Goods point at an order in 黑色M的改寄…, and an @ at a person.
    if (token.kind === 'goods')
      return index < at && (lineStart !== undefined || words.endsWith('的'));
    if (token.kind !== 'word' && token.kind !== 'remark') return words.startsWith('@');
    // What follows the field is mostly a request, such as 周末送.
    return index < at || POINTS_BACK.test(words) || (token.kind === 'word' && token.asName >= 1.5);
  });
}

/** The likeliest name that is written before the line of a second phone or address. */
function ownName(group: readonly Token[], text: string): string {
  const firsts = [group.findIndex(isPhoneLike), group.findIndex(({ kind }) => kind === 'place')];
  const end = group.findIndex(({ gap }, at) => at > Math.max(...firsts) && gap >= GAPS.line);
  const words = ofKind(end < 0 ? group : group.slice(0, end), 'word');
  const names = words.filter(({ asName }) => asName >= 1.5).sort((a, b) => b.asName - a.asName);
  return wordsOf(names.slice(0, 1), text);
}

/** Whether a phone or a place is surely the group's own, by the talk that starts at `from` or nearer. */
export type IsOwn = (field: Token, from?: Token) => boolean;

/** @param hasCompany Whether the paste holds other people, whom any unknown word may mean. */
export function judgeOwnership(group: readonly Token[], text: string, hasCompany: boolean): IsOwn {
  return (field, from = field) => {
    // A third number or address may be another's, quoted to say whose is changed.
    const fields = ofKind(group, field.kind).map((each) => wordsOf([each], text));
    if (hasCompany && new Set(fields).size > 2) return false;

    const name = ownName(group, text);
    const talk = talkAround(field, from, group, text)
      .map((token) => wordsOf([token], text))
      .filter((word) => word !== name)
      .join(' ');
    if (ANOTHER_ORDER.test(talk) || SOMEONE_ELSE.test(talk)) return false;
    const unknown = talk.split(IMPERSONAL).filter(Boolean);
    if (hasCompany) return unknown.length === 0;
    return !unknown.some(
      (word) => word !== name && nameLikeness(word) >= 1.5 && isShapedLikeName(word),
    );
  };
}
