import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeLines } from './cart';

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
