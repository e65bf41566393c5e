import { expect, test } from 'vitest';
import { regionsUnder } from './name-index';
import { allProvinces, childrenOf } from './region-table';

const namesUnder = (key: string) => regionsUnder(key).map(({ name }) => name);

test('every region of the table is found by each name of two characters or more', () => {
  const cities = allProvinces().flatMap(childrenOf);
  const regions = [...allProvinces(), ...cities, ...cities.flatMap(childrenOf)];
  const missed = regions.flatMap((region) => {
    const { name, formerNames, nicknames, romanised } = region;
    const names = [name, ...formerNames, ...nicknames].filter((each) => each.length > 1);
    const openings = names.map((each) => each.slice(0, 2));
    const letters = romanised.toLowerCase().replace('ü', 'v').replace(/[' ]/g, '');
    return [...openings, letters].filter((key) => !regionsUnder(key).includes(region));
  });
  expect(missed).toEqual([]);
});

test.each([
  ['吕梁市', ['luliang', 'lvliang', 'lyuliang']],
  ['呼和浩特市', ['hohhot', 'huhehaote', '呼和']],
])('%s is found as %j', (name, keys) => {
  for (const key of keys) expect(namesUnder(key)).toContain(name);
});

test('part of a key finds nothing, and nor do the marks of the index itself', () => {
  expect(['', '杭', 'hangzho', 'hzhou', '杭;', '杭:', '杭9'].flatMap(namesUnder)).toEqual([]);
});
