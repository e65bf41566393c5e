import { referenceOf } from '@huoyuan/server/payments/references';
import type { NotNull } from 'kysely';
import type { DevServer } from './dev-server';

/**
 * The stand-ins live in memory and the database outlives them. This gives the cashier back the
 * payments that it took, so that they can still be refunded, and keeps the clock from going back.
 */
export async function restoreStandIns({ services, cashier, clock }: DevServer): Promise<void> {
  const { db } = services;
  const payments = await db
    .selectFrom('paymentAttempts')
    .innerJoin('checkouts', 'checkouts.id', 'checkoutId')
    .select(['paymentAttempts.id', 'checkoutId', 'captured as amount', 'expiresAt'])
    .where('captured', 'is not', null)
    .$narrowType<{ amount: NotNull }>()
    .execute();
  for (const { id, ...payment } of payments) {
    const reference = referenceOf(id);
    cashier.trades.set(reference, {
      ...payment,
      reference,
      notifyUrl: '',
      status: 'paid',
      refunds: new Map(),
    });
  }

  const { latest } = await db
    .selectFrom('orderHistory')
    .select(({ fn }) => fn.max<Date | null>('createdAt').as('latest'))
    .executeTakeFirstOrThrow();
  if (latest && latest > clock.now()) clock.advance(latest.getTime() - clock.now().getTime());
}
