import { contains, DISTRICT, PROVINCE, type RegionNode } from '../data/region-table';
import { BREAKS, isBreak } from '../text/patterns';
import { type Chain, findChains, SURE } from './chains';

/** Two levels, at least one of them with its rank: more than a company's name would hold. */
export const WHOLE_ADDRESS = 4.4;

const ONLY_SPACE = /^[ ,-]{0,3}$/;
const ONE_WORD = new RegExp(`^[ ,]{0,12}[^${BREAKS}]{1,60}$`);

/** The readings that both lists allow, each as far inward as either goes. */
export function agreed(first: readonly RegionNode[], second: readonly RegionNode[]): RegionNode[] {
  const inside = (inner: readonly RegionNode[], outer: readonly RegionNode[]): RegionNode[] =>
    inner.filter((region) => outer.some((other) => contains(other, region)));
  return [...new Set([...inside(first, second), ...inside(second, first)])];
}

/** Two chains that touch and disagree, such as 浙江省南京市鼓楼区 or 杭州市鄞州区. */
function settleDispute(first: Chain, second: Chain): Chain {
  const [outer] = first.readings;
  const rivals = second.readings.filter(
    (region) => outer?.level === PROVINCE || region.path[PROVINCE] === outer?.path[PROVINCE],
  );
  // Counties get moved between cities, and people go on writing the old one.
  const hasMoved =
    outer !== undefined &&
    outer.level !== PROVINCE &&
    /[市州盟]$|地区$/.test(outer.name) &&
    rivals.length === 1 &&
    rivals.every(({ level, name }) => level === DISTRICT && !name.endsWith('区'));
  if (hasMoved) return { ...second, start: first.start, readings: rivals };
  if (second.weight >= first.weight + 1.5) return second;
  const deeper = rivals.filter(({ level }) => level > (outer?.level ?? DISTRICT));
  return { ...first, readings: [...first.readings, ...deeper] };
}

/** What `earlier` becomes if `later` is no address of its own; otherwise null. */
function absorb(earlier: Chain, later: Chain, text: string): Chain | null {
  const between = text.slice(earlier.end, later.start);
  const readings = agreed(earlier.readings, later.readings);
  const touches = ONLY_SPACE.test(between);
  const isInDetail = !touches && ONE_WORD.test(between);
  if (later.weight < SURE) return between === '' || isInDetail ? earlier : null;
  if (
    earlier.weight < SURE &&
    !(isInDetail && between.length > 2 && isBreak(text[earlier.start - 1]))
  ) {
    return null;
  }
  if (!touches && !isInDetail) return null;
  if (readings.length > 0)
    return { ...earlier, readings, weight: Math.max(earlier.weight, later.weight) };
  if (touches) return settleDispute(earlier, later);
  return later.weight < WHOLE_ADDRESS || earlier.weight >= WHOLE_ADDRESS ? earlier : null;
}

/**
 * The chains that could open an address. One that stands inside another's detail (a hospital or a
 * company named after its city) only helps to narrow that one down.
 */
export function findPlaces(text: string): Chain[] {
  const places: Chain[] = [];
  for (const chain of findChains(text)) {
    const earlier = places.at(-1);
    const merged = earlier && absorb(earlier, chain, text);
    if (merged) places[places.length - 1] = merged;
    else places.push(chain);
  }
  return places;
}
