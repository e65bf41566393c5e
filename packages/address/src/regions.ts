import {
  allProvinces,
  childrenOf,
  CITY,
  currentChildren,
  deepestImplied,
  DISTRICT,
  isTown,
  nodeByCode,
  PROVINCE,
  type RegionNode,
} from './data/region-table';
import { findChains, SURE } from './places/chains';
import { normalise } from './text/normalise';

export interface Region {
  /** Six digits, such as '330100'. */
  code: string;
  /** 杭州市 */
  name: string;
  /** 杭州 */
  shortName: string;
  /** Hangzhou */
  romanised: string;
}

export interface RegionNames {
  province: string;
  city: string;
  district: string;
}

interface CheckedRegion extends RegionNames {
  provinceCode: string;
  cityCode: string;
  /** Null only in a city without districts. */
  districtCode: string | null;
}

/** Where carriers commonly charge more: 内蒙古, 海南, 西藏, 甘肃, 青海, 宁夏, 新疆, 台湾, 香港, 澳门. */
export const REMOTE_PROVINCE_CODES: readonly string[] = [
  '150000',
  '460000',
  '540000',
  '620000',
  '630000',
  '640000',
  '650000',
  '710000',
  '810000',
  '820000',
];

function toRegion({ code, name, shortName, romanised }: RegionNode): Region {
  return { code: String(code), name, shortName, romanised };
}

function listChildren(code: string, level: number): Region[] {
  const node = nodeByCode(code);
  return node?.level === level ? currentChildren(node).map(toRegion) : [];
}

export const listProvinces = (): Region[] => allProvinces().map(toRegion);

export const listCities = (provinceCode: string): Region[] => listChildren(provinceCode, PROVINCE);

/** A city without districts, such as 东莞, lists its towns; choosing one is optional. */
export const listDistricts = (cityCode: string): Region[] => listChildren(cityCode, CITY);

export function regionByCode(code: string): Region | null {
  const node = nodeByCode(code);
  return node ? toRegion(node) : null;
}

function childNamed(parent: RegionNode, name: string): RegionNode | undefined {
  return childrenOf(parent).find((child) => child.name === (name || parent.name));
}

/**
 * Checks full Chinese names against the table, and gives them back complete with their codes, or
 * null. A municipality may leave its city empty, and a city without districts its district.
 */
export function checkRegion(names: RegionNames): CheckedRegion | null {
  const province = allProvinces().find(({ name }) => name === names.province);
  const city = province && childNamed(province, names.city);
  if (!province || !city) return null;
  const district = childNamed(city, names.district);
  if (!district && (names.district !== '' || !childrenOf(city).every(isTown))) return null;
  return {
    province: province.name,
    city: city.name,
    district: district?.name ?? '',
    provinceCode: String(province.code),
    cityCode: String(city.code),
    districtCode: district ? String(district.code) : null,
  };
}

/** The one city that a text such as "Hangzhou hub" or 杭州转运中心 names; null if none or several. */
export function findCity(text: string): Region | null {
  const chains = findChains(normalise(text).folded);
  // Many a district's short name is an everyday word (和平, 新华), so it counts only when it opens the text.
  const credible = chains.filter(
    ({ start, weight, readings }) =>
      start === 0 || weight >= SURE || readings.every(({ level }) => level < DISTRICT),
  );
  const readings = credible.flatMap((chain) => chain.readings);
  const [city, ...others] = new Set(
    readings.flatMap((node) => deepestImplied(node).path[CITY] ?? []),
  );
  return city && others.length === 0 ? toRegion(city) : null;
}
