import type { Cents } from '@huoyuan/domain/money';
import type { Generated } from 'kysely';

/** `causeId` names the order, the return request, the payment attempt or the checkout. */
export type RefundCause = 'order_cancelled' | 'return' | 'stray_payment' | 'group_failed';

export interface RefundsTables {
  refunds: {
    id: string;
    attemptId: string;
    checkoutId: string;
    orderId: string | null;
    cause: RefundCause;
    causeId: string;
    amount: Cents;
    tries: Generated<number>;
    createdAt: Date;
    nextTryAt: Date;
    /** Null while the refund is owed. */
    confirmedAt: Date | null;
  };
}
