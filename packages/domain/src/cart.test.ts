import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeLines, splitLine } from './cart';
import { sumBy } from './collections';

const cart = fc.array(
  fc.record({
    id: fc.uuid(),
    skuId: fc.constantFrom('a', 'b'),
    addressId: fc.constantFrom(null, 'x'),
    note: fc.constantFrom('', '周末送'),
    qty: fc.integer({ min: 1, max: 4 }),
  }),
);

const unitsIn = (lines) =>
  lines
    .flatMap(({ skuId, addressId, note, qty }) => Array(qty).fill(`${skuId} ${addressId} ${note}`))
    .sort();

test('merging keeps every unit with its recipient and note, in as few lines as can be', () => {
  fc.assert(
    fc.property(cart, (lines) => {
      const merged = mergeLines(lines);
      expect(unitsIn(merged)).toEqual(unitsIn(lines));
      expect(merged).toHaveLength(new Set(unitsIn(lines)).size);
    }),
  );
});

test('splitting shares the units evenly, and adds some only so that nobody gets none', () => {
  const recipients = fc.uniqueArray(fc.uuid(), { minLength: 1 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 40 }), recipients, (qty, addressIds) => {
      const shares = splitLine({ id: 'l', skuId: 'a', qty, addressId: null, note: '' }, addressIds);
      const sizes = shares.map((share) => share.qty);
      expect(shares.map((share) => share.addressId)).toEqual(addressIds);
      expect(sumBy(sizes, (size) => size)).toBe(Math.max(qty, addressIds.length));
      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    }),
  );
});
