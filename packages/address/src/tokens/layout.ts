// What chats, lists and tables put around the addresses.
import { COUNT, UNIT } from '../goods/vocabulary';
import { anyOf, CLAIMED, HAN } from '../text/patterns';
import { COMMON_SURNAMES } from '../words/name-characters';
import { claimLabels } from './labels';
import { claimNumbers } from './numbers';
import { Scanner } from './scanner';
import { isPhoneLike, type Meaning } from './token';

const DATE =
  '(?:(?:20)?\\d\\d[-/.年]\\d\\d?[-/.月]\\d\\d?日?|\\d\\d?[-/月]\\d\\d?日?|[昨今前]天|(?:星期|周).)';
const TIME = '(?:[上下中]午|晚上|凌晨)? ?[0-2]?\\d:[0-5]\\d(?::\\d\\d)?(?!\\d)(?: ?[ap]m)?';
const STAMP = `[[(]?(?:${DATE},? {0,3})?${TIME}[\\])]?`;
const NICKNAME = '(?![^\\n:]{0,24}1[3-9]\\d{9})[^\\n:]{1,24}?';

const HEADERS = [
  new RegExp(`^${STAMP} {1,3}(${NICKNAME})(?::|$)`, 'gm'),
  new RegExp(`(?<=^|\\n\\n)(${NICKNAME})\\n${STAMP} {0,3}(?=\\n)`, 'g'),
  new RegExp(`^([^\\s\\d:]{1,12})\\n(?=20\\d\\d)${STAMP} {0,3}$`, 'gm'),
  new RegExp(`^ {0,9}()${STAMP} {0,3}$`, 'gm'),
  new RegExp(`^(${NICKNAME})(?:[ \\t]{1,4}|(?=[[(]))${STAMP}(?::|(?=\\s|$))`, 'gm'),
  // Traders put their number in their nickname.
  new RegExp(`^([^\\s:]{1,12}1[3-9]\\d{9}) {1,4}${STAMP}$`, 'gm'),
];
const RULE =
  /^ {0,9}(?:[-=_*~]{3,80}[ \d/.年月日]{0,24}(?:-[\d ]{1,4}){0,2}[-=_*~]{0,80}|20\d\d[-/.年]\d\d?[-/.月]\d\d?日?) {0,9}$/gm;
/** A picture, a voice message with its length, an emoticon by its name, or an @ for someone's attention. */
const ATTACHMENT = new RegExp(
  `\\[语音\\] ?\\d\\d?(?:["″秒s]|'')|\\[${anyOf('图片 语音 视频 表情 动画表情 文件 链接 (?:微信)?(?:红包|转账) 位置 玫瑰 微笑 呲牙 愉快 抱拳 握手 爱心 捂脸 强 ok photo image .{1,3}[笑哭] 害羞 可爱 亲亲 拥抱 合十 胜利 庆祝 加油 调皮 得意 旺柴 耶')}\\]|(?<!\\S)@[^\\s\\d,。]{1,16}(?!\\S)`,
  'g',
);
/** The message that a reply quotes, after its writer's name, and WeChat's own notices. */
const NOT_THE_WRITERS =
  /^(?:\[([^\n:]{1,24}:).{1,200}\]\n[- ]{5,60}|引用.{1,24}:.{1,200}|.{1,24}(?:撤回了一条消息 ?(?:重新编辑)?|(?:拍了拍|加入了群聊).{0,24}))$/gm;
const HOUSE = /[路街道巷弄村]\d{1,5}号|\d[栋幢室]/;
/** WeChat opens a 接龙 with a sample entry. */
const SAMPLE_ENTRY = /^(?:例如?|示例|格式)[ :].{0,200}$/gm;
const COLUMN =
  `${anyOf('收[货件]人? 联系 详细 完整 商品 订单?')}?` +
  anyOf(
    '[序编单货]号 姓名 名字 人 电话 手机号?码? 方式 省份? 城?市 区县? 地址 商品 名称 规格 颜色 尺码 数量 备注 邮编 name phone address',
  );
const COLUMN_TITLE = new RegExp(`(?<![a-z${HAN}])${COLUMN}(?![a-z${HAN}])`, 'g');
const LINE_WITHOUT_DIGITS = /^[^\n\d:]{8,200}$/gm;

const NUMERAL = '(?:\\d{1,4}|[一二三四五六七八九十]{1,3})';
const NOT_A_UNIT = '(?![号栋幢楼室层弄组件个套双条]|单元)';
const LINE_START = '(?<=^[ \\t]{0,8})';
const BULLET = new RegExp(
  [
    '(?<![^\\s,;。\\ufffc])①|①(?![号栋幢楼座单区])',
    `(?<![^\\s,;。])(?:第${NUMERAL}[单个位份](?:地址)?|订单 ?${NUMERAL}(?!\\d))(?::|(?=[\\s,、]))`,
    `${LINE_START}(?:[[(#]${NUMERAL}[\\]) ]|${NUMERAL} ?[.、):。](?!\\d))`,
    `${LINE_START}(?:no\\.?)?\\d{1,3}(?=[ \\t,]{1,4}${NOT_A_UNIT}[${HAN}${CLAIMED}])`,
    `${LINE_START}\\d\\d?(?=${NOT_A_UNIT}[${COMMON_SURNAMES}][${HAN}]{1,2}[ ,]?${CLAIMED})`,
    `(?<=[ ;。:])(?:\\(\\d{1,3}\\)|\\d{1,3}[.、)])(?= ?${NOT_A_UNIT}[${HAN}${CLAIMED}])`,
  ].join('|'),
  'gm',
);
const SPEAKER = new RegExp(`^([^\\n:,。${CLAIMED}]{1,16}):`, 'gm');
/** An address, a count or a variant before a colon is a heading. */
const NO_SPEAKER = new RegExp(`..[省市区县路街]|\\d[号栋室]|(?:${COUNT}${UNIT}|[色码])的?:`);

function speakerIn(match: RegExpExecArray, isTimed: boolean): Meaning {
  const nickname = (match[1] ?? '').trim();
  const start = match.index + match[0].indexOf(nickname);
  return { kind: 'speaker', speaker: { start, end: start + nickname.length }, isTimed };
}

/** Mostly column titles; a line that alternates labels and values is only half. */
function isTableHeader(line: string): boolean {
  const titles = line.match(COLUMN_TITLE)?.length ?? 0;
  return titles >= 3 && 2 * titles > line.split(/[\s,;|"]+/).filter(Boolean).length;
}

/** A form has brackets and rules too, but WeChat quotes in 「」, and a person rather than a label. */
function maySetAside({ 0: words, 1: writer, index }: RegExpExecArray, source: string): boolean {
  const [whole, opening] = [new Scanner(words), new Scanner(writer ?? '')];
  claimNumbers(whole);
  if (whole.tokens.some(isPhoneLike) || HOUSE.test(words)) return false;
  claimLabels(opening);
  return !writer || (source[index] === '「' && opening.tokens.length === 0);
}

export function claimHeaders(scanner: Scanner, source: string): void {
  const hasLines = scanner.rest.includes('\n');
  if (hasLines) {
    scanner.claim(NOT_THE_WRITERS, (match) =>
      maySetAside(match, source) ? { kind: 'aside' } : null,
    );
  }
  if (/[[@]/.test(scanner.rest)) scanner.claim(ATTACHMENT, { kind: 'aside' });
  if (/\d:\d\d/.test(scanner.rest)) {
    for (const header of HEADERS) scanner.claim(header, (match) => speakerIn(match, true));
  }
  if (!hasLines) return;
  scanner.claim(RULE, { kind: 'bullet' });
  scanner.claim(SAMPLE_ENTRY, { kind: 'aside' });
  scanner.claim(LINE_WITHOUT_DIGITS, ([line]) => (isTableHeader(line) ? { kind: 'aside' } : null));
}

/** Runs after the labels are claimed, so that whatever else ends in a colon is someone speaking. */
export function claimLineOpenings(scanner: Scanner): void {
  scanner.claim(BULLET, { kind: 'bullet' });
  if (!scanner.rest.includes(':')) return;
  scanner.claim(SPEAKER, (match) => (NO_SPEAKER.test(match[0]) ? null : speakerIn(match, false)));
}
