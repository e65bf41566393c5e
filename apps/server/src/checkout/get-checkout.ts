import { checkoutActions, checkoutStage, paymentStateOf } from '@huoyuan/domain/checkout';
import { idsOf, sumBy } from '@huoyuan/domain/collections';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../database/database';
import type { Handler, RefusalOf, Reply } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { refundProgress } from '../refunds/refund-progress';

export const getCheckout: Handler<'getCheckout'> = ({ db, now, caller }, { checkoutId }) =>
  describeCheckout({ db, now }, caller.userId, checkoutId);

/** Reads in one statement, so that the checkout, its payments and its refunds agree. */
export async function describeCheckout(
  { db, now }: { db: Db; now: Date },
  userId: string,
  checkoutId: string,
): Promise<Reply<'getCheckout'> | RefusalOf<'getCheckout'>> {
  const orders = db.selectFrom('orders').select('id').where('checkoutId', '=', checkoutId);
  const attempts = db
    .selectFrom('paymentAttempts')
    .select(['state', 'captured', 'providerRef as ref'])
    .where('checkoutId', '=', checkoutId);
  const checkout = await db
    .selectFrom('checkouts')
    .selectAll()
    .select([jsonArrayFrom(orders.orderBy('id')).as('orders'), jsonArrayFrom(attempts).as('tries')])
    .select(refundProgress('checkoutId', 'checkouts.id'))
    .where((row) => row.and({ id: checkoutId, userId }))
    .executeTakeFirst();
  if (!checkout) return refuse('notFound');

  const { tries, refunded } = checkout;
  const stage = checkoutStage(checkout, now);
  return {
    ...checkout,
    stage,
    paymentState: paymentStateOf({
      stage,
      isDeclined: tries.length > 0 && tries.every(({ state }) => state !== 'open'),
      captured: sumBy(tries, ({ captured }) => captured ?? 0),
      refunded,
    }),
    providerRef: tries.find(({ state }) => state === 'paid')?.ref ?? null,
    now,
    orderIds: idsOf(checkout.orders),
    actions: checkoutActions(checkout, now),
  };
}
