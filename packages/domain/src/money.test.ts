import fc from 'fast-check';
import { expect, test } from 'vitest';
import { margin, MAX_MARKUP, percentMarkup, resalePrice } from './markup';
import { formatPercent, formatYuan, MAX_PRICE, parsePercent, parseYuan, percentOf } from './money';

const price = fc.integer({ min: 0, max: MAX_PRICE });
const rate = fc.integer({ min: 0, max: MAX_MARKUP });

test('29.90 at 15% resells for 34.39, where floats give 34.38', () => {
  expect(resalePrice(2990, percentMarkup(1500))).toBe(3439);
  expect(margin(2990, { markupType: 'fixed', markupValue: 500 })).toBe(500);
});

test('a percentage is rounded half up, exactly, over the whole range', () => {
  fc.assert(
    fc.property(price, rate, (amount, basisPoints) => {
      const exact = (BigInt(amount) * BigInt(basisPoints) + 5000n) / 10_000n;
      expect(percentOf(amount, basisPoints)).toBe(Number(exact));
    }),
  );
});

test('whatever is shown reads back as the same value', () => {
  fc.assert(fc.property(price, (amount) => parseYuan(formatYuan(amount)) === amount));
  fc.assert(fc.property(rate, (value) => parsePercent(formatPercent(value)) === value));
  expect([0, 1250, 2000, 10_000].map(formatPercent)).toEqual(['0', '12.5', '20', '100']);
  expect([5900, 4550, -300].map(formatYuan)).toEqual(['¥59', '¥45.50', '-¥3']);
});

test.each([
  ['29.9', 2990],
  [' ￥1,299.00 ', 129_900],
  ['３０元', 3000],
  ['12。5', 1250],
  ['.5', 50],
  ['7.', 700],
])('the typed price "%s" is %i cents', (typed, cents) => {
  expect(parseYuan(typed)).toBe(cents);
});

test.each(['', '.', '-1', '1.234', '12,5', '1e3', 'abc'])('"%s" is no price', (typed) => {
  expect(parseYuan(typed)).toBeNull();
});
