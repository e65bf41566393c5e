import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupActions, groupStateAt } from './group-buy';
import { after, HOUR } from './time';

const expiresAt = new Date('2027-01-09T00:00:00Z');
const paymentTimes = fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 1 });

test('a group succeeds exactly when enough members pay before it expires, and then stays so', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 5 }), paymentTimes, (targetSize, hours) => {
      const group = { state: 'open', targetSize, expiresAt };
      for (const [index, hour] of hours.sort((a, b) => a - b).entries()) {
        group.state = groupStateAt(group, index + 1, after(expiresAt, hour * HOUR));
      }

      const inTime = hours.filter((hour) => hour < 0).length;
      const ending = groupStateAt(group, hours.length, after(expiresAt, 4 * HOUR));
      expect(ending).toBe(inTime >= targetSize ? 'succeeded' : 'failed');
    }),
  );
});

test('a group takes newcomers only while it is cheaper than buying alone', () => {
  const cents = fc.integer({ min: 1, max: 10 });
  fc.assert(
    fc.property(cents, cents, (price, groupPrice) => {
      const group = { state: 'open', isOnSale: true, stock: 1, price, groupPrice };
      const verdict = groupPrice < price ? 'allowed' : 'notOnSale';
      expect(groupActions(group, false)).toEqual({ join: verdict, invite: verdict });
    }),
  );
});
