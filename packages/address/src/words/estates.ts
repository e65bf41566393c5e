// Builders name their estates after places and lucky words, so such a name says little of where one is.
import { anyOf, HAN } from '../text/patterns';

const ESTATE = anyOf(
  '新村 社区 小区 花园 花苑 家园 公寓 公馆 大厦 大楼 广场 [名雅华豪][筑苑庭府] 新天地 天街',
);
const PURPOSE = anyOf('国际 金融 科技 文化 商[务业贸] 购物 财富 时代 世纪');

/** Too little to be a name by itself, so the word before belongs to it: 新华|联大厦, 长安|国际中心, 永安|里8号楼. */
export const REST_OF_ESTATE = `[${HAN}]?${ESTATE}|${PURPOSE}{1,2}(?:${ESTATE}|中心)|[里城门园庄](?![${HAN}])`;

const LUCKY = anyOf(`
  东方 和平 新华 平安 永安 长安 凤凰 金沙 龙湖 太和 光明 红旗 解放 前进 向阳 东风 金山 青山 白云 滨江 滨海 滨湖
  [东西南]湖 新城 新兴 中原 永兴 万安 兴业 泰山 钱塘 锦江 翠屏 桃源 芙蓉 龙泉`);

/** A region's name that estates take all over the country, unless a town follows it: 东方明珠小区. */
export const LUCKY_NAME = new RegExp(
  `${LUCKY}(?![${HAN}]{1,3}(?:街道|[镇乡]))[${HAN}]{1,4}(?:${ESTATE}|[苑园城])`,
  'y',
);
