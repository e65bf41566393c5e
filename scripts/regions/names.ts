import completeDictionary from '@pinyin-pro/data/complete';
import { addDict, pinyin } from 'pinyin-pro';
import { READINGS } from './corrections';

addDict(completeDictionary);

const PEOPLES =
  '土家|朝鲜|布依|哈尼|景颇|傈僳|蒙古|柯尔克孜|哈萨克|维吾尔|达斡尔|仫佬|毛南|仡佬|纳西|拉祜|布朗|独龙|普米|' +
  '裕固|保安|东乡|撒拉|塔吉克|锡伯|[满回苗藏羌彝侗壮傣白畲瑶黎水佤怒土各]族';
const AUTONOMOUS = new RegExp(`^(.{2,}?)族?(?:(?:${PEOPLES})族?)*(?:自治[区州县旗]|(?<=族)区)$`);
const ORDINARY =
  /^(.{2,}?)(?:特别行政区|行政委员会|街道办事处|街道|[地新林矿特]区|[省市区县旗盟镇])$/;
/** 绿园区 and 下花园区 are districts: a park names its trade. */
const ZONE = /开发区|(?:工业|产业|化工)园区|示范区|管理区|实验区|名胜区|高新区|管委会/;

/** The name without its rank and peoples: 恩施土家族苗族自治州 is 恩施, but 赵县 stays whole. */
export function shortNameOf(name: string): string {
  if (name === '内蒙古自治区') return '内蒙古';
  if (ZONE.test(name)) return name.replace('街道办事处', '');
  if (/[左右前中后]旗$/.test(name)) return name;
  return (AUTONOMOUS.exec(name) ?? ORDINARY.exec(name))?.[1] ?? name;
}

const ZONE_KINDS: [RegExp, string][] = [
  [/高(?:新|技术).*区$/, 'High Tech Zone'],
  [/(?:经济.*|开发)区$/, 'Development Zone'],
  [/(?:工业|产业)?园区$/, 'Industrial Park'],
];

export function romanise(shortName: string): string {
  for (const [kind, english] of ZONE_KINDS) {
    if (kind.test(shortName)) return `${romanise(shortName.replace(kind, ''))} ${english}`.trim();
  }
  const spelt =
    READINGS[shortName] ??
    pinyin(shortName, { toneType: 'none', type: 'array' })
      .map((syllable, index) => (index > 0 && /^[aoe]/.test(syllable) ? `'${syllable}` : syllable))
      .join('');
  return spelt.charAt(0).toUpperCase() + spelt.slice(1);
}

/** What people call a development zone once they have named its city: 高新区, 经开区, 净月开发区. */
export function zoneNicknames(name: string, province: string, city: string): string[] {
  if (!ZONE.test(name)) return [];
  const local = name.replace(new RegExp(`^(?:${province})?(?:${city}市?)?`), '');
  const [, place = '', trade] = /^(.*?)(高新|经济).*区$/.exec(local) ?? [];
  if (!trade) return [local];
  const kinds =
    trade === '高新'
      ? ['高新区', '高新技术开发区', '高新技术产业开发区', '高新开发区']
      : ['经开区', '经济开发区', '经济技术开发区'];
  if (place || trade === '经济') kinds.push('开发区');
  if (place) kinds.push('区');
  return [local, ...kinds.map((kind) => place + kind)];
}
