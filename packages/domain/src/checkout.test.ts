import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkoutActions, CHECKOUT_STAGES, nextPaymentCheck, paymentStateOf } from './checkout';
import { after, DAY, HOUR } from './time';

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
