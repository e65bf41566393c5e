import { once } from '../text/once';
import { REGION_ROWS } from './regions.generated';

/**
 * `local` names (development zones, 城区, the districts of Taiwan) mean something only beside their
 * city. Towns stand in for the districts of cities that have none. A `retired` district is still
 * accepted, but not offered.
 */
export type Standing = 'official' | 'local' | 'town' | 'local-town' | 'retired';

export const PROVINCE = 0;
export const CITY = 1;
export const DISTRICT = 2;

export interface RegionNode {
  level: number;
  code: number;
  name: string;
  shortName: string;
  romanised: string;
  /** The pinyin of a name that English spells otherwise: Huhehaote, for Hohhot. */
  otherSpellings: readonly string[];
  standing: Standing;
  formerNames: readonly string[];
  nicknames: readonly string[];
  /** Its province, city and district, as far down as itself. */
  path: readonly RegionNode[];
  children: readonly RegionNode[];
}

/** As the generator writes it: cells that are empty or `official` are left off the end. */
export type RegionRow = [
  level: number,
  code: number,
  name: string,
  shortLength: number,
  romanised: string,
  standing?: Standing,
  formerNames?: string[],
  nicknames?: string[],
  otherSpellings?: string[],
];

/** Shared, since much of the first use goes on collecting garbage. */
const NONE: readonly never[] = [];

/** Every region, each before its children. Parsed on first use, to keep it out of the app's start. */
export const allRegions = once((): readonly RegionNode[] => {
  const latest: RegionNode[] = [];
  const siblings: RegionNode[][] = [];
  // Cells are read by index: destructuring 4,000 rows in cold code costs several milliseconds.
  return (JSON.parse(REGION_ROWS) as RegionRow[]).map((row) => {
    const node: RegionNode = {
      level: row[0],
      code: row[1],
      name: row[2],
      shortName: row[2].slice(0, row[3]),
      romanised: row[4],
      otherSpellings: row[8] ?? NONE,
      standing: row[5] ?? 'official',
      formerNames: row[6] ?? NONE,
      nicknames: row[7] ?? NONE,
      path: NONE,
      children: NONE,
    };
    const parent = latest[node.level - 1];
    siblings[node.level]?.push(node);
    if (node.level < DISTRICT) node.children = siblings[node.level + 1] = [];
    node.path = parent ? parent.path.concat(node) : [node];
    latest[node.level] = node;
    return node;
  });
});

export const isTown = ({ standing }: RegionNode): boolean =>
  standing === 'town' || standing === 'local-town';

export const needsItsCity = ({ standing }: RegionNode): boolean =>
  standing === 'local' || standing === 'local-town';

/** Whether `inner` is `outer` or lies in it. */
export const contains = (outer: RegionNode, inner: RegionNode): boolean =>
  inner.path[outer.level] === outer;

/** A municipality is its own city, and a directly governed county its own district. */
export function deepestImplied(region: RegionNode): RegionNode {
  const [first] = region.children;
  return first?.name === region.name ? first : region;
}

export const currentChildren = (region: RegionNode): RegionNode[] =>
  region.children.filter((child) => child.standing !== 'retired');
