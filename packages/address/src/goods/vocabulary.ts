// The colours, sizes and counts that people write whatever the product.
import { anyOf } from '../text/patterns';

const ENGLISH_COLOURS = new Map(
  'red红 orange橙 yellow黄 green绿 blue蓝 purple紫 black黑 white白 grey灰 gray灰 pink粉 brown棕 khaki卡其 beige米'
    .split(' ')
    .map((pair) => [pair.replace(/[^a-z]/g, ''), pair.replace(/[a-z]/g, '')]),
);

const SHADE = anyOf(
  '[深浅][红黄绿蓝紫灰粉棕咖] [大酒玫粉枣砖橘]红 [米奶]白 藏[青蓝] [墨军草]绿 [天湖宝]蓝 雾霾蓝 卡其',
);
export const COLOUR = anyOf(`
  ${SHADE}色? (?:咖啡|香槟|[金银青米驼肤橘])色 [红橙黄绿蓝紫黑白灰粉棕杏咖]色?
  (?<![a-z])${anyOf([...ENGLISH_COLOURS.keys()].join(' '))}(?![a-z])`);

export const SIZE = anyOf(`
  (?<![a-z'])(?:[2-7]x[sl]|x{0,5}[sl]|m)(?:[码号]|(?![a-wyz]|x(?!\\s?\\d))) 均码 [二三四]十?[一二三四五六七八九十]码 \\d{2,3}(?:\\.5)?码 (?<!\\d)[34]\\d\\.5(?![\\d元]) (?:加大|[大中小])[码号]`);

/** For use inside a character class. */
export const NUMERALS = '\\d一二两俩三仨四五六七八九十百千壹贰叁肆伍陆柒捌玖拾';
export const COUNT =
  '(?<![百千零])(?:\\d{1,4}|[一二两三五]百|[一二两三四五六七八九]?十[一二三四五六七八九]?|[一二两俩三四五六七八九])';
export const UNIT = '(?:[件个套双条箱盒包瓶袋份只台罐支把顶张对副本提]|(?:pcs?|pieces?)(?![a-z]))';

/** The characters that end the names of common goods, and the names that end otherwise. */
export const GOODS_NOUN = '[裙裤衣衫鞋靴袜帽恤袄巾杯壶毯伞]';
export const GOODS_WORD = anyOf(`
  外套 (?:羽绒|防晒|运动|家居|瑜伽|[棉西汉礼])服 [西套]装 马甲 背心 夹克 吊带 文胸 (?:手提|[单双]肩|挎|[背书钱包])包 [皮腰]带
  项链 手[链镯表套] 耳[环钉] 面[膜霜] 口红 香水 四件套 被子 枕头`);

export function parseCount(count: string): number {
  if (/^\d/.test(count)) return Number(count);
  const digit = (character = ''): number =>
    character
      ? '一二三四五六七八九'.indexOf(character.replace(/[两俩]/, '二').replace('仨', '三')) + 1
      : 0;
  if (count.endsWith('百')) return 100 * digit(count.charAt(0));
  const [tens, ones] = count.split('十');
  return ones === undefined ? digit(tens) : 10 * (digit(tens) || 1) + digit(ones);
}

/** One spelling for a folded variant value: 红色, 红 and red agree, as do XXL码 and 2XL. */
export function stemOf(value: string): string {
  const bare = value.replace(/(?<=.) ?[([].*$/, '').replace(/(?<=.)[色码号]$|(?<=\d.+)装$/, '');
  if (/^[二三四].{1,2}码$/.test(value)) return String(parseCount(bare.replace(/^(.)十?/, '$1十')));
  return ENGLISH_COLOURS.get(bare) ?? bare.replace(/^x{2,}(?=[sl]$)/, (xs) => `${xs.length}x`);
}

const IS_COLOUR = new RegExp(`^${COLOUR}$`);
const IS_SIZE = new RegExp(`^${SIZE}$`);

/** Which choice a value belongs to, whatever this merchant calls it. */
export function dimensionOf(key: string, value: string): string {
  if (/色|colou?r/.test(key) || IS_COLOUR.test(value)) return 'colour';
  return /尺|码|size/.test(key) || IS_SIZE.test(value) ? 'size' : key;
}

/** Above this, digits alone are as likely a price or a body weight as a count. */
export const MOST_BARE_COUNT = 10;
