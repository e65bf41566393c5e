import { createHmac } from 'node:crypto';
import { sumBy } from '@huoyuan/domain/collections';
import type { Cents } from '@huoyuan/domain/money';
import type {
  PaymentNotification,
  PaymentOutcome,
  PaymentProvider,
  PaymentRequest,
  RefundRequest,
} from '@huoyuan/server/ports/payments';

/** What the buyer does on the provider's page. */
export const buyerBehaviours = ['pays', 'isDeclined', 'walksAway'] as const;
export type BuyerBehaviour = (typeof buyerBehaviours)[number];

export interface Trade extends PaymentRequest {
  status: PaymentOutcome['status'];
  refunds: Map<string, Cents>;
}

const statusAfter = { pays: 'paid', isDeclined: 'failed', walksAway: 'pending' } as const;

function signatureOf(reference: string): string {
  return createHmac('sha256', 'the cashier stand-in').update(reference).digest('hex');
}

/** A payment provider that keeps its books in memory. */
export class Cashier implements PaymentProvider {
  buyer: BuyerBehaviour = 'pays';
  /** While false, every call is carried out and then times out. */
  answers = true;
  postponesRefunds = false;
  readonly trades = new Map<string, Trade>();

  start(request: PaymentRequest): Promise<{ payUrl: string }> {
    const trade: Trade = this.trades.get(request.reference) ?? {
      ...request,
      status: 'pending',
      refunds: new Map(),
    };
    if (trade.status === 'pending') trade.status = statusAfter[this.buyer];
    this.trades.set(trade.reference, trade);
    const payUrl = new URL(`/dev/cashier/${trade.reference}`, request.notifyUrl).href;
    return this.answer({ payUrl });
  }

  lookUp(reference: string): Promise<PaymentOutcome> {
    const trade = this.trades.get(reference);
    if (trade?.status !== 'paid') return this.answer({ status: trade?.status ?? 'pending' });
    const { checkoutId, amount } = trade;
    const providerRef = `T${reference}`;
    return this.answer({ status: 'paid', reference, checkoutId, amount, providerRef });
  }

  close(reference: string): Promise<void> {
    const trade = this.trades.get(reference);
    if (trade?.status === 'pending') trade.status = 'failed';
    return this.answer(undefined);
  }

  async refund(request: RefundRequest): Promise<'refunded' | 'later'> {
    const trade = this.trades.get(request.reference);
    if (trade?.status !== 'paid') throw new Error('The cashier took no such payment');
    if (!trade.refunds.has(request.refundReference)) {
      if (this.postponesRefunds) return this.answer('later');
      if (refundedOn(trade) + request.amount > trade.amount) {
        throw new Error('The refunds would exceed the payment');
      }
      trade.refunds.set(request.refundReference, request.amount);
    }
    return this.answer('refunded');
  }

  verifyNotification({
    headers,
    body: reference,
  }: PaymentNotification): Promise<{ reference: string; acknowledgement: string } | null> {
    const isGenuine = headers['x-cashier-signature'] === signatureOf(reference);
    return Promise.resolve(isGenuine ? { reference, acknowledgement: 'success' } : null);
  }

  /** Tells the server that a trade has changed, as a provider does. */
  notify({ reference, notifyUrl }: Trade): Promise<Response> {
    const headers = { 'x-cashier-signature': signatureOf(reference) };
    return fetch(notifyUrl, { method: 'POST', headers, body: reference });
  }

  /** A checkout's trades, oldest first. */
  tradesOf(checkoutId: string): Trade[] {
    return [...this.trades.values()].filter((trade) => trade.checkoutId === checkoutId);
  }

  refundedOf(checkoutId: string): Cents {
    return sumBy(this.tradesOf(checkoutId), refundedOn);
  }

  private answer<const Reply>(reply: Reply): Promise<Reply> {
    return this.answers ? Promise.resolve(reply) : Promise.reject(new Error('Cashier timed out'));
  }
}

function refundedOn(trade: Trade): Cents {
  return sumBy([...trade.refunds.values()], (amount) => amount);
}
