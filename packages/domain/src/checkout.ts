import type { Cents } from './money';
import { MINUTE } from './time';

export const MAX_ORDERS_PER_CHECKOUT = 50;
export const MAX_UNPAID_CHECKOUTS = 5;

/** ¥10,000,000. */
export const MAX_CHECKOUT_TOTAL: Cents = 1_000_000_000;

/** Runs from confirmation, whatever happens to the payment. */
export const PAYMENT_WINDOW = 30 * MINUTE;

export const paymentStates = ['pending', 'paid', 'failed', 'refunded'] as const;
export type PaymentState = (typeof paymentStates)[number];

/** `expiring`: the time is up, and the provider is about to be asked one last time. */
export const checkoutStages = ['payable', 'expiring', 'paid', 'cancelled'] as const;
type CheckoutStage = (typeof checkoutStages)[number];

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
