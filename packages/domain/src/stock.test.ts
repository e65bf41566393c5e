import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findShortages } from './stock';

const lines = fc.array(
  fc.record({ skuId: fc.constantFrom('a', 'b', 'c'), qty: fc.integer({ min: 1, max: 5 }) }),
);

test('a SKU is short exactly when taking its lines one by one would go below zero', () => {
  fc.assert(
    fc.property(lines, fc.nat(12), (wanted, stock) => {
      const left = { a: stock, b: stock, c: stock };
      for (const { skuId, qty } of wanted) left[skuId] -= qty;

      const short = findShortages(wanted, () => stock).map((shortage) => shortage.skuId);
      expect(short.sort()).toEqual(Object.keys(left).filter((skuId) => left[skuId] < 0));
    }),
  );
});
