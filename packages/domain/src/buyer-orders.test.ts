import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUYER_STAGE_STATES, buyerActions } from './buyer-orders';
import { awaitsShipping, canMove, isLate, ORDER_STATES } from './order-states';

const moment = fc.date({ noInvalidDate: true });
const anyOrder = fc.record({
  state: fc.constantFrom(...ORDER_STATES),
  dispatchBy: moment,
  shippedAt: fc.constant(null),
});

test('every state is under exactly one tab', () => {
  expect(Object.values(BUYER_STAGE_STATES).flat().sort()).toEqual([...ORDER_STATES].sort());
});

test('she is offered only legal moves', () => {
  fc.assert(
    fc.property(anyOrder, moment, (order, now) => {
      const { pay, cancel, confirmReceipt } = buyerActions(order, now);
      expect(pay === 'allowed').toBe(canMove(order.state, 'paid'));
      expect(cancel !== 'allowed' || canMove(order.state, 'cancelled')).toBe(true);
      expect(confirmReceipt !== 'allowed' || canMove(order.state, 'delivered')).toBe(true);
    }),
  );
});

test('she cancels until it is accepted, and again once it is late and unshipped', () => {
  fc.assert(
    fc.property(anyOrder, moment, (order, now) => {
      const isOverdue = awaitsShipping(order.state) && isLate(order, now);
      const { cancel } = buyerActions(order, now);
      expect(cancel === 'allowed').toBe(order.state === 'paid' || isOverdue);
    }),
  );
});
