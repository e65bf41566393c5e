import { groupBy, lookUpById, sumBy } from '@huoyuan/domain/collections';
import type { Cents } from '@huoyuan/domain/money';
import { newId } from '../database/ids';
import { anyOf, insertRows, updateRows } from '../database/rows';
import { jobWanted } from '../kernel/topics';
import type { Work } from '../kernel/work';
import type { MovableOrder } from '../order-state/lock-orders';
import type { RefundCause } from './tables';

interface Debt {
  causeId: string;
  amount: Cents;
}

interface CheckoutDebt extends Debt {
  checkoutId: string;
  orderId?: string;
}

/**
 * Refunds parts of what was paid for these orders, which were loaded under their locks and have had
 * no refund since. The database refuses to let an order's refunds pass its total.
 */
export async function refundOrders(
  work: Work,
  cause: RefundCause,
  debts: (Debt & { order: MovableOrder })[],
): Promise<void> {
  const totals = [...groupBy(debts, ({ order }) => order.id)].map(([id, ofOrder]) => ({
    id,
    refundTotal: ofOrder[0].order.refundTotal + sumBy(ofOrder, (debt) => debt.amount),
  }));
  await updateRows(work.db, 'orders', totals);
  await refundCheckouts(
    work,
    cause,
    debts.map(({ order, ...debt }) => ({
      ...debt,
      orderId: order.id,
      checkoutId: order.checkoutId,
    })),
  );
}

/** Refunds out of the payments that paid these checkouts. */
export async function refundCheckouts(
  work: Work,
  cause: RefundCause,
  debts: CheckoutDebt[],
): Promise<void> {
  if (debts.length === 0) return;
  const payments = await work.db
    .selectFrom('paymentAttempts')
    .select(['checkoutId as id', 'id as attemptId'])
    .where('checkoutId', '=', anyOf(debts.map((debt) => debt.checkoutId)))
    .where('state', '=', 'paid')
    .execute();
  const paymentOf = lookUpById(payments);
  await refundPayments(
    work,
    cause,
    debts.map((debt) => ({ ...debt, attemptId: paymentOf(debt.checkoutId).attemptId })),
  );
}

/** Writes refunds in the transaction of their cause. `sendRefunds` then sends them. */
export async function refundPayments(
  work: Work,
  cause: RefundCause,
  debts: (CheckoutDebt & { attemptId: string })[],
): Promise<void> {
  await insertRows(
    work.db,
    'refunds',
    debts.map(({ attemptId, checkoutId, orderId = null, causeId, amount }) => ({
      id: newId(),
      attemptId,
      checkoutId,
      orderId,
      cause,
      causeId,
      amount,
      createdAt: work.now,
      nextTryAt: work.now,
    })),
  );
  work.publish(jobWanted, 'sendRefunds');
}
