// How much a word looks like part of an address.
import { anyOf, hasChinese } from '../text/patterns';
import { isPersonalName } from './personal-names';

const PLACE_NOUN = anyOf(`
  街道 大道 胡同 小区 社区 [花家公校]园 园区 校区 新区 工业 产业园 科技园 开发区 大厦 大楼 广场 中心 公寓 公馆 别墅 宿舍 新村 [华豪雅]庭
  公司 集团 超市 商[场城店行铺] 市场 [酒饭药]店 宾馆 医院 卫生[院所室] 银行 [大中小]学 学[院校] 幼儿园 政府 派出所 驿站 快递[柜点]
  丰巢 代收点 门卫 前台 物业 保安室 传达室 对面 旁边 附近 隔壁 [路门叉]口 交汇处 [东西南北][门侧区户] [路往][东西南北] 单元 仓库`);
const NUMBERED =
  /[\d一二三四五六七八九十a-z](?:号(?!色)|[栋幢室楼层座弄组排期巷队社房#]|单元)|\d-\d|^\d\d?\/?f$/;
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
export const PLACE_ENDING =
  /[路街巷镇乡村屯庄组号楼室区苑园厂店馆院局所站场寨湾城府部科处口门旁厦寓库畈坝沟垸埭]$/;

const hasLetters = (word: string): boolean => /[a-z]/.test(word);

/** Each script has its own patterns, so that a paste pays for compiling only those it can match. */
export const isSureDetail = (word: string): boolean =>
  NUMBERED.test(word) ||
  (hasChinese(word) && CHINESE_DETAIL.test(word)) ||
  (hasLetters(word) && ENGLISH_DETAIL.test(word));

/** 2 for what can only be part of an address, 1 for what could be, else 0. */
export function detailLikeness(word: string): number {
  if (isSureDetail(word)) return isPersonalName(word) && word.length < 4 ? 1 : 2;
  return PLACE_ENDING.test(word) || /^[a-z]?\d{1,5}[a-z]?$/.test(word) ? 1 : 0;
}
