// Builders name their estates after places and lucky words, so such a name says little of where one is.
import { anyOf, HAN } from '../text/patterns';

const HOUSING = anyOf('小区 花园 花苑 家园 公寓 公馆 别墅 [名雅华豪][筑苑庭府]');
const ESTATE = anyOf(`${HOUSING} 新村 社区 大厦 大楼 广场 新天地 天街`);
const PURPOSE = anyOf('国际 金融 科技 文化 商[务业贸] 购物 财富 时代 世纪');

/** Too little to be a name by itself, so the word before belongs to it: 新华|联大厦, 长安|国际中心, 永安|里8号楼. */
export const REST_OF_ESTATE = `[${HAN}]?${ESTATE}|${PURPOSE}{1,2}(?:${ESTATE}|中心)|[里城门园庄](?![${HAN}])`;

/** May be a whole name or the rest of one: 慈溪|阳光小区, but 东方|明珠小区. */
export const SHORT_ESTATE = new RegExp(`[${HAN}]{2}${HOUSING}`, 'y');

const SHOP_KIND = anyOf('[店馆铺](?![镇乡村街路]) 小吃 餐厅 专卖 批发 商行 特产 烧烤 火锅 商会');

/** What the names of streets, towns and buildings hold, one at least. */
const OF_ADDRESS = '路街道巷弄镇乡村区县市园苑厦场城号栋幢楼湾府寓院校学心站厂司局所桥口部';

const OTHER_WORD = `(?:(?![${OF_ADDRESS}])[${HAN}])`;

/** A shop is named after where its wares come from, and can be anywhere: 浏阳|蒸菜馆. */
export const REST_OF_SHOP = new RegExp(`${OTHER_WORD}{0,3}(?:4s)?${SHOP_KIND}`, 'y');

/** May be a shop's wares (万州|烤鱼) or a town without its rank (宝安|福永). */
export const UNKNOWN_WORD = new RegExp(`${OTHER_WORD}{2,7}(?![${HAN}\\da-z])`, 'y');
