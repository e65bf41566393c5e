import { randomUUID } from 'node:crypto';
import { referenceOf } from '@huoyuan/server/payments/references';
import type { PaymentRequest } from '@huoyuan/server/ports/payments';

export function newPaymentRequest(): PaymentRequest {
  return {
    reference: referenceOf(randomUUID()),
    checkoutId: randomUUID(),
    amount: 3439,
    expiresAt: new Date('2099-01-08T16:30:00Z'),
    notifyUrl: 'http://127.0.0.1/hooks/payments',
  };
}

export function newRefund({ reference }: PaymentRequest, amount: number) {
  return { reference, refundReference: referenceOf(randomUUID()), amount };
}
