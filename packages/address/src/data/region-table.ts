import { once, remembered } from '../text/once';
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
  standing: Standing;
  formerNames: readonly string[];
  nicknames: readonly string[];
  /** Its province, city and district, as far down as itself. */
  path: readonly RegionNode[];
  /** Its place in the table, where each region comes before its children. */
  row: number;
}

/** The cells of a row, between `|`s. `official` is left empty, and empty cells are left off the end. */
export type RegionCells = [
  level: string,
  code: string,
  name: string,
  shortLength: string,
  romanised: string,
  standing?: Standing | '',
  formerNames?: string,
  nicknames?: string,
];

const rows = once(() => REGION_ROWS.split('\n'));

const levelAt = (row: number): number => Number(rows()[row]?.charAt(0));

const namesIn = (cell: string | undefined): string[] => (cell ? cell.split(',') : []);

function parentOf({ row, level }: RegionNode): RegionNode {
  let above = row - 1;
  while (levelAt(above) >= level) above--;
  return regionAt(above);
}

/** A row is parsed on first use: a paste names a few regions, and the table has thousands. */
export const regionAt = remembered((row: number): RegionNode => {
  const cells = rows()[row]?.split('|') as RegionCells;
  const [level, code, name, shortLength, romanised, standing, formerNames, nicknames] = cells;
  const region: RegionNode = {
    level: Number(level),
    code: Number(code),
    name,
    shortName: name.slice(0, Number(shortLength)),
    romanised,
    standing: standing || 'official',
    formerNames: namesIn(formerNames),
    nicknames: namesIn(nicknames),
    path: [],
    row,
  };
  region.path = region.level === PROVINCE ? [region] : parentOf(region).path.concat(region);
  return region;
});

/** The regions of one level, from a row until the region that holds them ends. */
function siblingsFrom(first: number, level: number): readonly RegionNode[] {
  const siblings: RegionNode[] = [];
  for (let row = first; levelAt(row) >= level; row++) {
    if (levelAt(row) === level) siblings.push(regionAt(row));
  }
  return siblings;
}

export const allProvinces = once(() => siblingsFrom(0, PROVINCE));

export const childrenOf = remembered(({ row, level }: RegionNode) =>
  siblingsFrom(row + 1, level + 1),
);

/** A directly governed county is also its own district. Its first row is kept, which is the city. */
const rowsByCode = once(() => {
  const firstRows = new Map<string, number>();
  rows().forEach((cells, row) => {
    const code = cells.slice(2, cells.indexOf('|', 2));
    if (!firstRows.has(code)) firstRows.set(code, row);
  });
  return firstRows;
});

export function nodeByCode(code: string): RegionNode | undefined {
  const row = rowsByCode().get(code);
  return row === undefined ? undefined : regionAt(row);
}

export const isTown = ({ standing }: RegionNode): boolean =>
  standing === 'town' || standing === 'local-town';

export const needsItsCity = ({ standing }: RegionNode): boolean =>
  standing === 'local' || standing === 'local-town';

/** Whether `inner` is `outer` or lies in it. */
export const contains = (outer: RegionNode, inner: RegionNode): boolean =>
  inner.path[outer.level] === outer;

/** A municipality is its own city, and a directly governed county its own district. */
export function deepestImplied(region: RegionNode): RegionNode {
  const [first] = childrenOf(region);
  return first?.name === region.name ? first : region;
}

export const currentChildren = (region: RegionNode): RegionNode[] =>
  childrenOf(region).filter((child) => child.standing !== 'retired');
