import { sql } from 'kysely';
import type { Handler } from '../kernel/handler';

const recipientNames = sql<
  string[]
>`array_remove(array_agg(distinct orders.address_snapshot ->> 'name'), null)`;

export const listUnpaidCheckouts: Handler<'listUnpaidCheckouts'> = async ({ db, caller }) => {
  const checkouts = await db
    .selectFrom('checkouts')
    .leftJoin('orders', 'orders.checkoutId', 'checkouts.id')
    .select(['checkouts.id', 'checkouts.total', 'checkouts.expiresAt'])
    .select(({ fn }) => fn.count<number>('orders.id').as('orderCount'))
    .select(recipientNames.as('recipientNames'))
    .where('checkouts.userId', '=', caller.userId)
    .where('checkouts.paidAt', 'is', null)
    .where('checkouts.cancelledAt', 'is', null)
    .groupBy('checkouts.id')
    .orderBy('checkouts.id')
    .execute();
  return { checkouts };
};
