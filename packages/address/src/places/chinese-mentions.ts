import { regionsUnder } from '../data/name-index';
import { DISTRICT, isTown, type RegionNode } from '../data/region-table';
import { anyOf, HAN, matchAt } from '../text/patterns';
import { REST_OF_ESTATE, REST_OF_SHOP, UNKNOWN_WORD } from '../words/estates';
import type { Mention } from './mention';

const PEOPLES = `(?:(?:(?![省市区县州])[${HAN}]){0,12}?自治|[${HAN}]{1,3}族)?`;
/** The ranks that people give to a province, a city and a district. 市场 is a market, and 市桥 is in 番禺. */
const RANKS = [
  new RegExp(`省|市(?!场)|特区|${PEOPLES}区`, 'y'),
  new RegExp(`市区(?![政委])|市辖区|市(?!场)|地区|盟|${PEOPLES}州`, 'y'),
  new RegExp(`市(?!场|桥(?![头东西南北]))|新区|${PEOPLES}[区县旗]`, 'y'),
];
const TOWN_RANK = /街道(?:办事处)?|[镇区]/y;

/** 东城东四街道 is a district and its town, though it begins like the street 东城东四街. */
const TOWN = new RegExp(`[${HAN}]{2,3}(?:街道|[镇乡])`, 'y');
const NAMESAKE = new RegExp(
  anyOf(`
    门?[东西南北中]?[一二三四五六七八九十]?(?:路|街|大道|大街|公路|胡同) [东西南北中]?道 [巷弄镇乡村湾苑] 门[内外]
    ${REST_OF_ESTATE} 公园 大?[酒饭]店 宾馆 银行 书店 校区 分校 医院`),
  'y',
);
const LANDMARK = new RegExp(
  anyOf(`
    (?:国际)?机场 (?:火车|高铁|汽车)?[东西南北]?站 (?:师范|理工|工业|科技|交通|农业|医科|财经|工商)?(?:大学(?!城)|学院)
    中学 [一二三]中`),
  'y',
);

function whatFollows(region: RegionNode, text: string, end: number): Mention['leadsInto'] {
  if (matchAt(TOWN, text, end)) return null;
  if (matchAt(NAMESAKE, text, end)) return 'namesake';
  if (matchAt(LANDMARK, text, end)) return 'landmark';
  if (region.level < DISTRICT) return null;
  if (matchAt(REST_OF_SHOP, text, end)) return 'namesake';
  return matchAt(UNKNOWN_WORD, text, end) ? 'unknown' : null;
}

function mentionsOf(region: RegionNode, text: string, start: number): Mention[] {
  const found: Mention[] = [];
  const add = (name: string, form: Mention['form']): void => {
    const end = start + name.length;
    if (!text.startsWith(name, start) || found.some((mention) => mention.end === end)) return;
    // 沙县 has no shorter name for its snack bars to take.
    const isBare = form === 'short' || text.startsWith('小吃', end);
    const leadsInto = isBare ? whatFollows(region, text, end) : null;
    found.push({ start, end, region, form, leadsInto });
  };
  const addShort = (name: string): void => {
    const ranks = isTown(region) ? TOWN_RANK : RANKS[region.level];
    const rank = ranks && matchAt(ranks, text, start + name.length);
    if (rank) add(name + rank, (name + rank).startsWith(region.name) ? 'full' : 'reranked');
    add(name, 'short');
  };

  add(region.name, 'full');
  for (const name of region.formerNames) add(name, 'former');
  if (region.shortName !== region.name) addShort(region.shortName);
  for (const name of region.formerNames) if (name.length > 2) add(name.slice(0, -1), 'short');
  for (const name of region.nicknames) {
    if (/[市区旗盟]$/.test(name)) add(name, 'reranked');
    else addShort(name);
  }
  return found;
}

/** Every region whose Chinese name, in any of its forms, starts at this position. */
export function chineseMentionsAt(text: string, start: number): Mention[] {
  const regions = regionsUnder(text.slice(start, start + 2));
  return regions.flatMap((region) => mentionsOf(region, text, start));
}
