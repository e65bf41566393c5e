import { personName, shopName } from '@huoyuan/contract/endpoints/accounts';
import {
  type AddressInput,
  MAX_DETAIL_LENGTH,
  MAX_NAME_LENGTH,
} from '@huoyuan/contract/endpoints/addresses';
import { MAX_NOTE_LENGTH } from '@huoyuan/contract/endpoints/cart';
import { MAX_TITLE_LENGTH } from '@huoyuan/contract/endpoints/listing';
import { MAX_LIVE_TITLE_LENGTH } from '@huoyuan/contract/endpoints/live';
import { MAX_TRACKING_LENGTH } from '@huoyuan/domain/carriers';
import { MAX_PRICE } from '@huoyuan/domain/money';
import { someAddress } from '../../test/actors/addresses';
import { newTrackingNo } from '../../test/actors/shipping';

/** A cent under the limit, since cents make it longer to write. */
export const LONGEST_PRICE = MAX_PRICE - 1;

/** How each long name begins. The cases find things by these. */
export const NAMED = {
  coat: '双面羊绒大衣',
  socks: 'Heavyweight',
  dress: '法式碎花连衣裙',
  stream: '年终清仓专场',
  chat: '请问主播',
  inCart: '阿依古丽',
  unpaid: '欧阳娜娜',
  late: '司马相如',
  paid: '上官婉儿',
  firstOfTwo: '独孤求败',
  shipped: 'Maximiliana',
  delivered: '诸葛孔明',
  settled: '慕容秋水',
  cancelled: '令狐小冲',
  refunding: '皇甫少华',
  approved: '长孙无忌',
  exchanging: '东方朔月',
  exchanged: '公孙大娘',
  grouped: '夏侯轻衣',
};

export function longestName(start: string): string {
  return start.padEnd(personName.maxLength ?? 0, '的精选好物全球购生活馆');
}

export function longestTitle(start: string): string {
  return start.padEnd(MAX_TITLE_LENGTH, '秋冬新款中长款宽松显瘦高级感气质通勤百搭');
}

export function longestAddress(name: string): AddressInput {
  return someAddress({
    name: name.padEnd(MAX_NAME_LENGTH, '·买买提艾力·阿不都热合曼'),
    phoneExtension: '12345678',
    province: '新疆维吾尔自治区',
    city: '克孜勒苏柯尔克孜自治州',
    district: '阿克陶县',
    detail: ''.padEnd(MAX_DETAIL_LENGTH, '友谊北路1288号天山花园三期18号楼2单元1802室'),
  });
}

export function longestTrackingNo(): string {
  return newTrackingNo().padEnd(MAX_TRACKING_LENGTH, '8');
}

export const LONGEST = {
  shop: ''.padEnd(shopName.maxLength ?? 0, '广州十三行源头工厂女装批发直营旗舰店'),
  note: ''.padEnd(MAX_NOTE_LENGTH, '周末送，放门卫，不要放价格单，包装结实一点。'),
  stream: NAMED.stream.padEnd(MAX_LIVE_TITLE_LENGTH, '全场一件代发工厂直供买到就是赚到'),
};
