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
  code: string;
  name: string;
  shortName: string;
  /** Romanised names, the usual one first. */
  spellings: readonly string[];
  standing: Standing;
  formerNames: readonly string[];
  nicknames: readonly string[];
  /** Its province, city and district, as far down as itself. */
  path: RegionNode[];
  children: RegionNode[];
}

const NONE: readonly string[] = [];
const list = (cell: string | undefined): readonly string[] => (cell ? cell.split(',') : NONE);

/** Every region, each before its children. Parsed on first use, to keep it out of the app's start. */
export const allRegions = once((): readonly RegionNode[] => {
  let previous: RegionNode[] = [];
  return REGION_ROWS.split('\n').map((row) => {
    const cells = row.split('|');
    const level = Number(cells[0]);
    const name = cells[2] ?? '';
    const node: RegionNode = {
      level,
      code: cells[1] ?? '',
      name,
      shortName: name.slice(0, Number(cells[3])),
      spellings: list(cells[4]),
      standing: (cells[5] || 'official') as Standing,
      formerNames: list(cells[6]),
      nicknames: list(cells[7]),
      path: previous.slice(0, level),
      children: [],
    };
    node.path.at(-1)?.children.push(node);
    node.path.push(node);
    previous = node.path;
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
