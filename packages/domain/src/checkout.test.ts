import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  checkoutActions,
  CHECKOUT_STAGES,
  nextCheckAfterSilence,
  nextPaymentCheck,
  paymentStateOf,
} from './checkout';
import { after, DAY, HOUR, MINUTE } from './time';

const expiresAt = new Date('2027-01-08T10:30:00Z');

test('a checkout can be paid only before it expires, and cancelled until it is closed', () => {
  const unpaid = { expiresAt, paidAt: null, cancelledAt: null, putBackAt: null };
  fc.assert(
    fc.property(fc.integer({ min: -HOUR, max: HOUR }), (offset) => {
      const { pay, cancel } = checkoutActions(unpaid, after(expiresAt, offset));
      expect([pay, cancel]).toEqual([offset < 0 ? 'allowed' : 'expiring', 'allowed']);
    }),
  );
});

test('a payment never reads refunded while a cent is still out', () => {
  const facts = fc.record({
    stage: fc.constantFrom(...CHECKOUT_STAGES),
    isDeclined: fc.boolean(),
    refunded: fc.nat(1000),
    stillOut: fc.integer({ min: 1, max: 1000 }),
  });
  fc.assert(
    fc.property(facts, ({ stillOut, ...rest }) => {
      expect(paymentStateOf({ ...rest, captured: rest.refunded + stillOut })).not.toBe('refunded');
    }),
  );
});

test('an undecided payment is watched for at least a day after expiry, in few checks', () => {
  const checks = [];
  for (let at = expiresAt; at; at = nextPaymentCheck(expiresAt, at)) checks.push(at);
  expect(checks.at(-1).getTime()).toBeGreaterThanOrEqual(after(expiresAt, DAY).getTime());
  expect(checks.length).toBeLessThan(15);
});

test('after silence the provider is always asked again, in a minute to an hour', () => {
  const offset = fc.oneof(fc.integer({ min: -HOUR, max: HOUR }), fc.nat(20 * DAY));
  fc.assert(
    fc.property(offset, (overdue) => {
      const now = after(expiresAt, overdue);
      const pause = nextCheckAfterSilence(expiresAt, now) - now;
      expect(pause).toBeGreaterThanOrEqual(overdue < HOUR ? MINUTE : HOUR);
      expect(pause).toBeLessThanOrEqual(overdue < 0 ? MINUTE : HOUR);
    }),
  );
});
