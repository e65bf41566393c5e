import { addTo } from '@huoyuan/address/text/multimap';
import type { Branch } from './build-tree';

/** A spelling's letters alone. People type ü as u, v or yu. */
function typedForms(spelling: string): string[] {
  const letters = spelling.toLowerCase().replace(/[' ]/g, '');
  return ['u', 'v', 'yu'].map((typed) => letters.replace('ü', typed));
}

function keysOf({ name, formerNames, nicknames, spellings }: Branch): Set<string> {
  const openings = [name, ...formerNames, ...nicknames].map((each) => each.slice(0, 2));
  return new Set([...openings, ...spellings.flatMap(typedForms)].filter((key) => key.length > 1));
}

/** The lines that `regionsUnder` searches, for regions in the order of the table's rows. */
export function nameIndexLines(regions: readonly Branch[]): string[] {
  const rowsByKey = new Map<string, number[]>();
  regions.forEach((region, row) => {
    for (const key of keysOf(region)) addTo(rowsByKey, key, row);
  });
  const entriesByInitial = new Map<string, string[]>();
  for (const [key, rows] of rowsByKey) {
    addTo(entriesByInitial, key.charAt(0), `${key.slice(1)}:${rows.join(',')};`);
  }
  return [...entriesByInitial].map(([initial, entries]) => `${initial};${entries.join('')}`).sort();
}
