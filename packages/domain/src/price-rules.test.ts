import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PRICE } from './money';
import { priceFault } from './price-rules';

const amount = fc.integer({ min: 1, max: MAX_PRICE });
const plain = { originalPrice: 10_000, isDeal: false, isBrand: false };

/** An original price, and a price within two cents of a share of it, where rounding shows. */
function pricesAround(share: number) {
  return fc.tuple(amount, fc.integer({ min: -2, max: 2 })).map(([originalPrice, offset]) => ({
    originalPrice,
    price: Math.max(1, Math.round(originalPrice * share) + offset),
  }));
}

test('a deal passes exactly when 5·price ≤ 3·original', () => {
  fc.assert(
    fc.property(pricesAround(0.6), ({ originalPrice, price }) => {
      const terms = { ...plain, originalPrice, isDeal: true };
      expect(priceFault({ price, groupPrice: null }, terms)).toBe(
        5 * price <= 3 * originalPrice ? null : 'dealPriceTooHigh',
      );
    }),
  );
});

test('brand goods pass exactly when 10·price ≥ original', () => {
  fc.assert(
    fc.property(pricesAround(0.1), ({ originalPrice, price }) => {
      const terms = { ...plain, originalPrice, isBrand: true };
      expect(priceFault({ price, groupPrice: null }, terms)).toBe(
        10 * price >= originalPrice ? null : 'brandPriceTooLow',
      );
    }),
  );
});

test('goods without a flag may cost anything', () => {
  fc.assert(
    fc.property(amount, amount, (price, originalPrice) => {
      expect(priceFault({ price, groupPrice: null }, { ...plain, originalPrice })).toBeNull();
    }),
  );
});

test.each([
  { groupPrice: 4999, isBrand: false, fault: null },
  { groupPrice: 5000, isBrand: false, fault: 'groupPriceNotLower' },
  { groupPrice: 999, isBrand: false, fault: null },
  { groupPrice: 999, isBrand: true, fault: 'groupPriceTooLow' },
  { groupPrice: 1000, isBrand: true, fault: null },
])(
  'a group price of $groupPrice (brand: $isBrand) gives $fault',
  ({ groupPrice, isBrand, fault }) => {
    expect(priceFault({ price: 5000, groupPrice }, { ...plain, isBrand })).toBe(fault);
  },
);
