import { unique } from './collections';

/** Who gets a parcel, and where. */
export interface PostalAddress {
  name: string;
  phone: string;
  /** The digits dialled after a privacy number; empty for an ordinary phone. */
  phoneExtension: string;
  /** Regions compare by this code, never by their names. */
  provinceCode: string;
  province: string;
  city: string;
  /** Empty in a city without districts. */
  district: string;
  detail: string;
}

type Regions = Pick<PostalAddress, 'province' | 'city' | 'district'>;

/** "浙江省 杭州市 西湖区", naming a municipality once. */
export function formatRegions({ province, city, district }: Regions): string {
  return unique([province, city, district]).filter(Boolean).join(' ');
}

export function formatAddress(address: Regions & Pick<PostalAddress, 'detail'>): string {
  return `${formatRegions(address)} ${address.detail}`.trim();
}
