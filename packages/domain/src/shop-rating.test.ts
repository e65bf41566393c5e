import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shopRating } from './shop-rating';

test.each([
  [0, 0, 0, null],
  [7, 0, 0, 5],
  [0, 0, 2, 1],
  [8, 1, 1, 4.4],
])('%i on time, %i late and %i cancelled rate %s', (onTime, late, cancelled, rating) => {
  expect(shopRating({ onTime, late, cancelled })).toBe(rating);
});

test('shipping on time never lowers a rating, and cancelling never raises it', () => {
  const records = fc.record({
    onTime: fc.nat(50),
    late: fc.integer({ min: 1, max: 50 }),
    cancelled: fc.nat(50),
  });
  fc.assert(
    fc.property(records, (record) => {
      const rating = shopRating(record);
      const afterShipping = shopRating({ ...record, onTime: record.onTime + 1 });
      const afterCancelling = shopRating({ ...record, cancelled: record.cancelled + 1 });
      expect(afterShipping).toBeGreaterThanOrEqual(rating);
      expect(afterShipping).toBeLessThanOrEqual(5);
      expect(afterCancelling).toBeLessThanOrEqual(rating);
      expect(afterCancelling).toBeGreaterThanOrEqual(1);
    }),
  );
});
