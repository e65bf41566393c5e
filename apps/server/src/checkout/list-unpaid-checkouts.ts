import type { Handler } from '../kernel/handler';

export const listUnpaidCheckouts: Handler<'listUnpaidCheckouts'> = async ({ db, caller }) => {
  const checkouts = await db
    .selectFrom('checkouts')
    .leftJoin('orders', 'orders.checkoutId', 'checkouts.id')
    .select(['checkouts.id', 'checkouts.total', 'checkouts.expiresAt'])
    .select(({ fn }) => fn.count<number>('orders.id').as('orderCount'))
    .where('checkouts.userId', '=', caller.userId)
    .where('checkouts.paidAt', 'is', null)
    .where('checkouts.cancelledAt', 'is', null)
    .groupBy('checkouts.id')
    .orderBy('checkouts.id')
    .execute();
  return { checkouts };
};
