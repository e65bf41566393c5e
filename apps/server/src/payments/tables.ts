import type { Cents } from '@huoyuan/domain/money';

/**
 * - `open`: the buyer may be paying.
 * - `failed`: the provider declined it.
 * - `closed`: its checkout no longer wants it.
 * - `paid`: its money paid the checkout.
 * - `stray`: its money came late, twice or in the wrong amount, and is refunded.
 */
export type AttemptState = 'open' | 'failed' | 'closed' | 'paid' | 'stray';

export interface PaymentsTables {
  paymentAttempts: {
    id: string;
    checkoutId: string;
    state: AttemptState;
    captured: Cents | null;
    providerRef: string | null;
    createdAt: Date;
    /** When to ask the provider about it again. Null once no more money can come. */
    nextCheckAt: Date | null;
  };
}
