import {
  childrenOf,
  CITY,
  currentChildren,
  deepestImplied,
  DISTRICT,
  isTown,
  PROVINCE,
  type RegionNode,
} from '../data/region-table';
import type { RegionNames } from '../regions';

interface ReadRegion {
  names: RegionNames;
  needsDistrict: boolean;
  candidates: RegionNames[];
}

function namesOf({ path }: RegionNode): RegionNames {
  return {
    province: path[PROVINCE]?.name ?? '',
    city: path[CITY]?.name ?? '',
    district: path[DISTRICT]?.name ?? '',
  };
}

/** The detail may name the region (西湖大道), or open with a misspelling of it (清浦区). */
function resemblance({ name, shortName }: RegionNode, detail: string): number {
  if (detail.includes(shortName)) return name.length;
  const shared = [...name].filter((character, index) => detail[index] === character).length;
  return shared > 1 ? shared : 0;
}

/** Fills each level on which all readings agree, and offers what the rest could be. */
export function readRegion(
  readings: readonly RegionNode[],
  hints: readonly RegionNode[],
  detail: string,
): ReadRegion {
  const all = readings.map(namesOf);
  const agreedOn = (level: keyof RegionNames): string => {
    const name = all[0]?.[level] ?? '';
    return all.every((names) => names[level] === name) ? name : '';
  };
  const names = {
    province: agreedOn('province'),
    city: agreedOn('city'),
    district: agreedOn('district'),
  };

  const [only, ...others] = readings;
  if (!only) return { names, needsDistrict: true, candidates: hints.map(namesOf) };
  if (others.length > 0) return { names, needsDistrict: true, candidates: all };
  if (childrenOf(only).every(isTown)) return { names, needsDistrict: false, candidates: [] };
  const candidates = currentChildren(only)
    .map((child) => ({ child, likeness: resemblance(child, detail) }))
    .sort((a, b) => b.likeness - a.likeness)
    .map(({ child }) => namesOf(deepestImplied(child)));
  return { names, needsDistrict: true, candidates };
}
