import type { PaymentState } from '@huoyuan/domain/checkout';
import type { Cents } from '@huoyuan/domain/money';

export interface CheckoutRow {
  id: string;
  userId: string;
  total: Cents;
  paymentState: PaymentState;
  providerRef: string | null;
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
