import type { Cents } from '@huoyuan/domain/money';

/** Its `paymentState` and `providerRef` follow from its attempts and refunds, and are not stored. */
export interface CheckoutRow {
  id: string;
  userId: string;
  /** Set where it buys a place in a group, and not cart lines. */
  groupId: string | null;
  total: Cents;
  createdAt: Date;
  expiresAt: Date;
  paidAt: Date | null;
  /** Set when the buyer cancels it unpaid, or it expires. */
  cancelledAt: Date | null;
  putBackAt: Date | null;
}

export interface CheckoutTables {
  checkouts: CheckoutRow;
}
