import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MARKUP_TYPES, MAX_MARKUP, percentMarkup } from './markup';
import { MAX_PRICE } from './money';
import { changeOf, publicPrice } from './selection';

const prices = fc.integer({ min: 1, max: MAX_PRICE });

test('a public price is always above her cost', () => {
  const markups = fc.record({
    markupType: fc.constantFrom(...MARKUP_TYPES),
    markupValue: fc.nat(MAX_MARKUP),
  });
  fc.assert(
    fc.property(prices, markups, (price, markup) => {
      expect(publicPrice(price, markup) ?? Infinity).toBeGreaterThan(price);
    }),
  );
  expect(publicPrice(5900, percentMarkup(2000))).toBe(7080);
  expect(publicPrice(100, percentMarkup(10)), 'a margin that rounds to nothing').toBeNull();
});

test('a price change is the difference from what she forwarded, on goods that can be bought', () => {
  fc.assert(
    fc.property(prices, fc.integer({ min: -3, max: 3 }), (supplierPrice, by) => {
      const product = { price: supplierPrice + by, soldOut: false, forwardAllowed: true };
      const item = { onSale: true, product, lastForward: { supplierPrice } };
      const soldOut = { ...item, product: { ...product, soldOut: true } };

      expect(changeOf(item)).toEqual(by === 0 ? null : { kind: 'price', by });
      expect(changeOf({ ...item, lastForward: null })).toBeNull();
      expect(changeOf(soldOut)).toEqual({ kind: 'soldOut' });
      expect(changeOf({ ...soldOut, onSale: false })).toEqual({ kind: 'withdrawn' });
    }),
  );
});
