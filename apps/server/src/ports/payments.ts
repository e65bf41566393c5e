import type { Cents } from '@huoyuan/domain/money';

export interface PaymentRequest {
  /** Our name for this attempt: at most 32 letters and digits. */
  reference: string;
  checkoutId: string;
  amount: Cents;
  expiresAt: Date;
  /** Where the provider posts its notifications. */
  notifyUrl: string;
}

/** What the provider says that it took. */
export interface Capture {
  status: 'paid';
  reference: string;
  /** Null where the provider's answer leaves it out. */
  checkoutId: string | null;
  amount: Cents;
  providerRef: string;
}

/** `failed` means that this reference can never be paid. Anything less certain is `pending`. */
export type PaymentOutcome = Capture | { status: 'failed' } | { status: 'pending' };

export interface RefundRequest {
  /** The reference of the payment that is refunded. */
  reference: string;
  /** Our name for this refund. However often it is sent, the money goes back once. */
  refundReference: string;
  amount: Cents;
}

export interface PaymentNotification {
  headers: Record<string, string | string[] | undefined>;
  body: string;
}

/**
 * Every call may be repeated. A call that gets no clear answer throws, and the server then assumes
 * nothing and asks again later.
 */
export interface PaymentProvider {
  /** Gives the page on which the buyer pays. */
  start(request: PaymentRequest): Promise<{ payUrl: string }>;
  /** A reference that the provider has not heard of is `pending`. */
  lookUp(reference: string): Promise<PaymentOutcome>;
  /** Stops an unpaid payment from being paid, where the provider can. */
  close(reference: string): Promise<void>;
  refund(request: RefundRequest): Promise<'refunded' | 'later'>;
  /** Names the payment that a genuine notification is about, and the reply that ends its repeats. */
  verifyNotification(
    notification: PaymentNotification,
  ): Promise<{ reference: string; acknowledgement: string } | null>;
}
