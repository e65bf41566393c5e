import type { Address } from '@huoyuan/contract/address';
import type { AddressInput } from '@huoyuan/contract/endpoints/addresses';
import type { Actor } from '../../dev/server/actor';

export const URUMQI = { province: '新疆维吾尔自治区', city: '乌鲁木齐市', district: '天山区' };

let serial = 0;

/** 李明 in Hangzhou, each time with another phone so that no two merge. */
export function someAddress(overrides: Partial<AddressInput> = {}): AddressInput {
  serial += 1;
  return {
    name: '李明',
    phone: String(13_900_000_000 + serial),
    province: '浙江省',
    city: '杭州市',
    district: '西湖区',
    detail: '文三路1号',
    ...overrides,
  };
}

export async function addRecipient(
  reseller: Actor,
  { isOwn, inBook, ...fields }: Partial<AddressInput & Pick<Address, 'isOwn' | 'inBook'>> = {},
): Promise<Address> {
  const input = { addresses: [someAddress(fields)], isOwn, inBook };
  return (await reseller.call('saveAddresses', input)).addresses[0]!;
}

/** They are named 顾客1, 顾客2 and so on. */
export async function addRecipients(reseller: Actor, count: number): Promise<Address[]> {
  const addresses = Array.from({ length: count }, (_, n) => someAddress({ name: `顾客${n + 1}` }));
  return (await reseller.call('saveAddresses', { addresses })).addresses;
}
