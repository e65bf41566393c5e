import { once, remembered } from '../text/once';
import { NAME_INDEX } from './name-index.generated';
import { regionAt, type RegionNode } from './region-table';

/**
 * A line holds the keys that share an initial, each with its rows of the region table:
 * `杭;锦:427,452;州:972;`. It is searched as text, since parsing it all would slow the first use.
 */
const linesByInitial = once(() => {
  const lines = new Map<string, string>();
  NAME_INDEX.split('\n').forEach((line) => lines.set(line.charAt(0), line));
  return lines;
});

const regionsIn = remembered((rows: string) => rows.split(',').map((row) => regionAt(Number(row))));

/** @param key The first two characters of a Chinese name, or all the letters of a romanised one. */
export function regionsUnder(key: string): readonly RegionNode[] {
  const line = linesByInitial().get(key.charAt(0)) ?? '';
  const heading = `;${key.slice(1)}:`;
  const at = line.indexOf(heading);
  if (at < 0) return [];
  const start = at + heading.length;
  return regionsIn(line.slice(start, line.indexOf(';', start)));
}
