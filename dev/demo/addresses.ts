import type { Address } from '@huoyuan/contract/address';
import type { AddressInput } from '@huoyuan/contract/endpoints/addresses';
import type { Actor } from '../server/actor';

type Entry = [name: string, phone: string, regions: string, detail: string, extension?: string];

const HOME: Entry = ['周小美', '13800000001', '浙江省 杭州市 滨江区', '江南大道 228 号 3 幢 1202'];

const CUSTOMERS: Entry[] = [
  ['李明', '13800001234', '浙江省 杭州市 西湖区', '文三路 1 号'],
  ['王芳', '13700008810', '广东省 东莞市 塘厦镇', '花园街 6 号'],
  ['赵磊', '18600004172', '四川省 成都市 武侯区', '科华路 88 号'],
  ['古丽', '13900006603', '新疆维吾尔自治区 乌鲁木齐市 天山区', '解放北路 35 号 2 单元 501'],
  ['陈静', '13900005521', '北京市 北京市 朝阳区', '建设街 18 号 2-401'],
  ['孙悦', '15000007731', '上海市 上海市 浦东新区', '张杨路 500 弄 12 号 803'],
  ['刘思雨', '18400002290', '江苏省 南京市 鼓楼区', '中山北路 66 号 梧桐苑 5 栋 302', '8527'],
  ['黄晓彤', '13500009046', '广东省 深圳市 南山区', '科苑路 15 号 B 座 1708'],
  ['吴桐', '17700003358', '湖北省 武汉市 洪山区', '珞喻路 152 号 菜鸟驿站'],
  ['郑婉', '15900001187', '福建省 厦门市 思明区', '湖滨南路 90 号 604'],
  ['马春梅', '13600002745', '陕西省 西安市 雁塔区', '长安南路 8 号 锦园 9 号楼 1101'],
  ['欧阳晴', '18800005062', '湖南省 长沙市 岳麓区', '麓山南路 21 号'],
];

function toInput([name, phone, regions, detail, phoneExtension]: Entry): AddressInput {
  const [province = '', city = '', district = ''] = regions.split(' ');
  return { name, phone, phoneExtension, province, city, district, detail };
}

/** Fills her Address Book. The fourth customer lives in a remote region. */
export async function loadAddresses(
  reseller: Actor,
): Promise<{ own: Address[]; customers: Address[] }> {
  const save = async (entries: Entry[], isOwn: boolean): Promise<Address[]> =>
    (await reseller.call('saveAddresses', { addresses: entries.map(toInput), isOwn })).addresses;
  return { own: await save([HOME], true), customers: await save(CUSTOMERS, false) };
}
