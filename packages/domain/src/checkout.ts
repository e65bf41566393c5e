import type { Cents } from './money';
import { after, DAY, HOUR, MINUTE } from './time';
import type { Verdicts } from './verdicts';

export const MAX_ORDERS_PER_CHECKOUT = 50;
export const MAX_UNPAID_CHECKOUTS = 5;

/** ¥10,000,000. */
export const MAX_CHECKOUT_TOTAL: Cents = 1_000_000_000;

/** Runs from confirmation, whatever happens to the payment. */
export const PAYMENT_WINDOW = 30 * MINUTE;

export const PAYMENT_STATES = ['pending', 'paid', 'failed', 'refunded'] as const;
type PaymentState = (typeof PAYMENT_STATES)[number];

/** `expiring`: the time is up, and the provider is about to be asked one last time. */
export const CHECKOUT_STAGES = ['payable', 'expiring', 'paid', 'cancelled'] as const;
type CheckoutStage = (typeof CHECKOUT_STAGES)[number];

interface CheckoutTimes {
  expiresAt: Date;
  paidAt: Date | null;
  cancelledAt: Date | null;
}

/** Whether it still holds its stock and would take money. */
export function isUnpaid({ paidAt, cancelledAt }: CheckoutTimes): boolean {
  return paidAt === null && cancelledAt === null;
}

export function checkoutStage(checkout: CheckoutTimes, now: Date): CheckoutStage {
  if (checkout.paidAt) return 'paid';
  if (checkout.cancelledAt) return 'cancelled';
  return now < checkout.expiresAt ? 'payable' : 'expiring';
}

interface PaymentFacts {
  stage: CheckoutStage;
  /** Whether payment was tried, and no try is still open. */
  isDeclined: boolean;
  captured: Cents;
  refunded: Cents;
}

/** Reads `refunded` only when every cent that was taken is back. */
export function paymentStateOf({
  stage,
  isDeclined,
  captured,
  refunded,
}: PaymentFacts): PaymentState {
  const isAllBack = captured > 0 && refunded === captured;
  if (stage === 'paid') return isAllBack ? 'refunded' : 'paid';
  if (stage === 'cancelled') return isAllBack ? 'refunded' : 'failed';
  return isDeclined ? 'failed' : 'pending';
}

/**
 * When to ask the provider about an undecided payment again: each minute until its checkout
 * expires, then at doubling intervals for a day, in case money comes late.
 */
export function nextPaymentCheck(expiresAt: Date, now: Date): Date | null {
  const overdue = now.getTime() - expiresAt.getTime();
  return overdue < DAY ? after(now, Math.max(MINUTE, overdue)) : null;
}

/**
 * When to ask again after no answer. The intervals double in the same way, but only up to an hour,
 * and never end: the provider may be holding money.
 */
export function nextCheckAfterSilence(expiresAt: Date, now: Date): Date {
  const overdue = now.getTime() - expiresAt.getTime();
  return after(now, Math.min(Math.max(MINUTE, overdue), HOUR));
}

export const CHECKOUT_OBSTACLES = {
  pay: ['expiring', 'paid', 'cancelled'],
  cancel: ['paid', 'cancelled'],
  putBack: ['notCancelled', 'alreadyPutBack', 'groupPlace'],
} as const;

type CheckoutActions = Verdicts<typeof CHECKOUT_OBSTACLES>;

const ACTIONS_BY_STAGE: Record<CheckoutStage, CheckoutActions> = {
  payable: { pay: 'allowed', cancel: 'allowed', putBack: 'notCancelled' },
  expiring: { pay: 'expiring', cancel: 'allowed', putBack: 'notCancelled' },
  paid: { pay: 'paid', cancel: 'paid', putBack: 'notCancelled' },
  cancelled: { pay: 'cancelled', cancel: 'cancelled', putBack: 'allowed' },
};

/** What the buyer may do with a checkout now, and the reason for each thing that she may not. */
export function checkoutActions(
  checkout: CheckoutTimes & { putBackAt: Date | null; groupId: string | null },
  now: Date,
): CheckoutActions {
  const actions = ACTIONS_BY_STAGE[checkoutStage(checkout, now)];
  if (checkout.groupId) return { ...actions, putBack: 'groupPlace' };
  return checkout.putBackAt ? { ...actions, putBack: 'alreadyPutBack' } : actions;
}
