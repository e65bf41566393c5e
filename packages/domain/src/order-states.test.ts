import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canMove, isLate, ORDER_STATES } from './order-states';
import { after, HOUR } from './time';

test('no path ships an unpaid order, cancels a shipped one or revives a cancelled one', () => {
  const wishes = fc.array(fc.constantFrom(...ORDER_STATES), { minLength: 60, maxLength: 60 });
  fc.assert(
    fc.property(wishes, (states) => {
      const path = ['pending_payment'];
      for (const state of states) if (canMove(path.at(-1), state)) path.push(state);

      if (path.includes('shipped')) {
        expect(path.slice(1, 4)).toEqual(['paid', 'accepted', 'shipped']);
        expect(path).not.toContain('cancelled');
      }
      expect(path.slice(0, -1)).not.toContain('cancelled');
    }),
  );
});

test('an order is late after its deadline, and stays late if it shipped after it', () => {
  const dispatchBy = new Date('2027-01-10T00:00:00Z');
  const [early, late] = [after(dispatchBy, -HOUR), after(dispatchBy, HOUR)];

  expect(isLate({ state: 'paid', dispatchBy, shippedAt: null }, dispatchBy)).toBe(false);
  expect(isLate({ state: 'accepted', dispatchBy, shippedAt: null }, late)).toBe(true);
  expect(isLate({ state: 'delivered', dispatchBy, shippedAt: late }, late)).toBe(true);
  expect(isLate({ state: 'shipped', dispatchBy, shippedAt: early }, late)).toBe(false);
  expect(isLate({ state: 'cancelled', dispatchBy, shippedAt: null }, late)).toBe(false);
});
