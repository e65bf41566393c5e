// How much a word looks like a person's name, and like part of an address.
import { GOODS_NOUN, GOODS_WORD } from '../goods/vocabulary';
import { anyOf, HAN } from '../text/patterns';
import {
  COMMON_SURNAMES,
  COMPOUND_SURNAMES,
  GIVEN_NAME_CHARACTERS,
  PINYIN_SURNAMES,
  RARE_SURNAMES,
  TALK_CHARACTERS,
  TRANSCRIPTION_CHARACTERS,
} from './name-characters';

export const NAME_LENGTH = { min: 2, max: 20 };

const PLACE_NOUN = anyOf(`
  街道 大道 胡同 小区 社区 [花家公校]园 园区 校区 新区 工业 产业园 科技园 开发区 大厦 大楼 广场 中心 公寓 公馆 别墅 宿舍 新村 [华豪雅]庭
  公司 集团 超市 商[场城店行铺] 市场 [酒饭药]店 宾馆 医院 卫生[院所室] 银行 [大中小]学 学[院校] 幼儿园 政府 派出所 驿站 快递[柜点]
  丰巢 代收点 门卫 前台 物业 保安室 传达室 对面 旁边 附近 隔壁 [路门叉]口 交汇处 [东西南北][门侧区] 单元 仓库`);
const NUMBERED =
  /[\d一二三四五六七八九十a-z](?:[号栋幢室楼层座弄组排期巷队社房#]|单元)|\d-\d|^\d\d?\/?f$/;
export const ENGLISH_PLACE_NOUN = anyOf(`
  road rd street st avenue ave boulevard blvd lane alley room rm building bldg floor unit apt apartment
  suite block tower no plaza garden park community village town center centre mansion university campus
  flat section hotel zone dadao dajie hutong xiaoqu`);
const CHINESE_DETAIL = new RegExp(
  `${PLACE_NOUN}|..[路街巷镇乡村].|...[路街巷镇乡村苑厂店]|[路街巷弄园苑区]\\d`,
);
const ENGLISH_DETAIL = new RegExp(
  `\\b${ENGLISH_PLACE_NOUN}\\b|\\d.{2,30}(?:lu|jie)\\b|(?:lu|jie) ?\\d|\\d ?hao\\b`,
);
const PLACE_ENDING =
  /[路街巷镇乡村屯庄组号楼室区苑园厂店馆院局所站场寨湾城府部科处口门旁厦寓库畈坝沟垸埭]$/;

const hasChinese = (word: string): boolean => /[^ -~]/.test(word);
const hasLetters = (word: string): boolean => /[a-z]/.test(word);

/** Each script has its own patterns, so that a paste pays for compiling only those it can match. */
const isSureDetail = (word: string): boolean =>
  NUMBERED.test(word) ||
  (hasChinese(word) && CHINESE_DETAIL.test(word)) ||
  (hasLetters(word) && ENGLISH_DETAIL.test(word));

/** 2 for what can only be part of an address, 1 for what could be, else 0. */
export function detailLikeness(word: string): number {
  if (isSureDetail(word)) return isPersonalName(word) && word.length < 4 ? 1 : 2;
  return PLACE_ENDING.test(word) || /^[a-z]?\d{1,5}[a-z]?$/.test(word) ? 1 : 0;
}

// What people say around an order. A nickname can be any word, but is hardly ever about these.
const TRADE_TALK = `
  接龙 名单 信息 合计 \\d元$ 号码 [新旧]号 电话 微信 [发到现补退换有缺]货 包邮 运费 快递 付款 转账 红包 [定订]金 尾款
  [补拼跟追改加首]单 回购 复购 礼物 赠品 发票 自提 客户 顾客 同款 [一照]样$ 照旧 随[便机意] 都[行可] 可以 确认 [着很较]急`;
const WHEN = '^(?:白天|晚上|[上中下]午|周[末日]|工作日|[上下这]次|[年节][前后]|随时|全天)';
const WHOSE = '^(?:给|送)?(?:本人|自[己用]|同事|朋友|闺蜜|家[里人]|老家|单位|邻居|亲戚)';

const CHATTER = new RegExp(
  `^${anyOf(`
    亲亲?$ 亲爱的 [你您]好 哈喽 在[吗么不] 好[的滴哒嘞]?$ 好的 嗯 哦 收到 谢谢 多谢 感谢 辛苦 老板娘?$ 宝[子贝宝]?$ (?:姐妹?|哥)$ 美女$
    [我你这请帮再还另已共] 那(?:[个里边儿件款就么我你行好先再]|$) 要 麻烦 以[上下] 如下 下面 [今明昨]天 新?订单 下单 换个 改[成为一] 中国$ (?:默认|公司|学校)$ 一个$ 老样子 快点 速度 备用 或者?$ 打不通 [寄发送][到往至这]`)}|` +
    anyOf(`[吗呢吧啦哦哈呀了]$ 一下 这[个里] 不是 同号 同上 复制 ${TRADE_TALK} ${WHEN} ${WHOSE}`),
);
const ENGLISH_CHATTER = /^(?:hi|hello|thanks?|ok|please|pls|china|prc|p\.?r\.?\s?china)\b/;

export const isChatter = (word: string): boolean =>
  ENGLISH_CHATTER.test(word) || (hasChinese(word) && !isPersonalName(word) && CHATTER.test(word));

const MERCHANDISE = new RegExp(
  `(?:${GOODS_NOUN}子?|${GOODS_WORD})(?:\\d{1,3}[件双条])?$|` +
    '[\\d一两二三四五六七八九十半几](?:公?斤|[箱盒袋瓶打件]|kg)装?$',
);

/** Goods that no product list has named: 牛仔裤, 草莓2斤. */
export const isMerchandise = (word: string): boolean => MERCHANDISE.test(word);

const TITLE = anyOf(`
  先生 女士 小姐 老师 师傅 经理 同学 医生 老板娘? 太太 阿姨 叔叔 奶奶 爷爷 妈妈 爸爸 主任 大[哥姐] 姐姐 [姐哥总妈爸叔姨工生]`);
const TITLE_ALONE = new RegExp(`^${TITLE}$`);
const TITLED = new RegExp(`^(?:[${HAN}]{1,3}|[a-z]{1,12})\\(?${TITLE}\\)?$`);
const CHINESE = new RegExp(`^[${HAN}\\ud840-\\ud8bf\\udc00-\\udfff]+$`);
const DOTTED = new RegExp(`^[${HAN}]{1,9}(?:[·.][${HAN}]{1,9}){1,2}$`);
const TRANSCRIBED = new RegExp(`^[${TRANSCRIPTION_CHARACTERS}]{2,10}$`);
const TALK = new RegExp(`[${TALK_CHARACTERS}]`);
const COMPOUND_SURNAME = new RegExp(`^${anyOf(COMPOUND_SURNAMES)}`);
const PINYIN = new Set(PINYIN_SURNAMES.trim().split(/\s+/));

function hasPinyinSurname(name: string): boolean {
  const words = name.split(/[^a-z]/);
  return PINYIN.has(words[0] ?? '') || PINYIN.has(words.at(-1) ?? '');
}

export function surnameLength(word: string): number {
  if (word.length > 2 && COMPOUND_SURNAME.test(word)) return 2;
  return COMMON_SURNAMES.includes(word.charAt(0)) ? 1 : 0;
}

/** Parts of addresses that are spelt with the characters of names. */
const NOT_A_NAME = /^单元|(?:[一二三四五六七九]栋|[华豪雅]庭|中心)$/;

export const isGivenName = (word: string): boolean =>
  [...word].every((each) => GIVEN_NAME_CHARACTERS.includes(each));

/** A usual surname with a usual given name or a title. */
export function isPersonalName(word: string): boolean {
  const surname = surnameLength(word);
  const given = word.slice(surname);
  if (surname === 0 || given.length === 0 || given.length > 2 || NOT_A_NAME.test(word))
    return false;
  return isGivenName(given) || TITLE_ALONE.test(given);
}

/** Points at someone or somewhere that the reseller knows, and the courier does not. */
const ALLUSION = new RegExp(
  anyOf(`
    ^(?:老[公婆爸妈]|儿[子媳]|女[儿婿]|闺女|媳妇|婆婆|公公|孩子|弟弟|妹妹)家?$ ^[娘婆新]家$ ^[店厂村]里$
    ^(?:原来|之前|以前|最新) 地方$ .的$`),
);

/** 稍等 and 有事打 are talk, but 不吃香菜 is a nickname, so such a word is only offered as the name. */
export const readsAsTalk = (word: string): boolean =>
  (TALK.test(word) || ALLUSION.test(word)) && detailLikeness(word) === 0;

function chineseNameLikeness(word: string): number {
  // What ends in a rank and is not in the table is a misspelt region: 安微省.
  if (ALLUSION.test(word) || /..[省市县]$/.test(word)) return 0.3;
  if (PLACE_ENDING.test(word))
    return /^..?[园苑城楼科]$/.test(word) && surnameLength(word) > 0 ? 1.2 : 0.3;
  const surname = surnameLength(word);
  if (surname > 0 && word.length - surname <= 2) return 2.5;
  if (TRANSCRIBED.test(word)) return word.length > 2 ? 2.5 : 2;
  if (word.length < 4 && `小老阿${RARE_SURNAMES}`.includes(word.charAt(0))) return 2;
  if (readsAsTalk(word)) return 0.3;
  return word.length < 4 || (word.length === 4 && surname > 0) ? 1.5 : 0.9;
}

/** From 3 for a usual name, through about 1 for a nickname, to 0 for what cannot be one. */
export function nameLikeness(word: string): number {
  if (word.length < NAME_LENGTH.min || word.length > NAME_LENGTH.max) return 0;
  if (isPersonalName(word)) return 3;
  if (isSureDetail(word) || isChatter(word) || isMerchandise(word)) return 0;
  if (DOTTED.test(word)) return 3;
  if (TITLED.test(word)) return 2.2;
  if (CHINESE.test(word)) return chineseNameLikeness(word);
  if (/^[a-z][a-z .'-]+$/.test(word)) return hasPinyinSurname(word) ? 2.7 : 1.6;
  if (surnameLength(word) > 0 && /^..?[x*]{1,3}.?$/.test(word)) return 2.5;
  return /^[\d\W]{0,20}[a-z]?[\d -/]{0,20}$/.test(word) && word < '\u3400' ? 0 : 0.9;
}
