import { checkoutActions, checkoutStage, paymentStateOf } from '@huoyuan/domain/checkout';
import { idsOf, sumBy } from '@huoyuan/domain/collections';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../database/database';
import { prepare, type Slot } from '../database/prepared';
import type { Handler, RefusalOf, Reply } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { refundProgress } from '../refunds/refund-progress';

export const getCheckout: Handler<'getCheckout'> = ({ db, now, caller }, { checkoutId }) =>
  describeCheckout({ db, now }, caller.userId, checkoutId);

/** One statement, so that the checkout, its payments and its refunds agree. */
const selectCheckout = prepare((db, slot: Slot<{ id: string; userId: string }>) => {
  const orders = db.selectFrom('orders').select('id').where('checkoutId', '=', slot('id'));
  const attempts = db
    .selectFrom('paymentAttempts')
    .select(['state', 'captured', 'providerRef as ref'])
    .where('checkoutId', '=', slot('id'));
  return db
    .selectFrom('checkouts')
    .select(['id', 'groupId', 'total', 'expiresAt', 'paidAt', 'cancelledAt', 'putBackAt'])
    .select([jsonArrayFrom(orders.orderBy('id')).as('orders'), jsonArrayFrom(attempts).as('tries')])
    .select(refundProgress('checkoutId', 'checkouts.id'))
    .where('id', '=', slot('id'))
    .where('userId', '=', slot('userId'));
});

export async function describeCheckout(
  { db, now }: { db: Db; now: Date },
  userId: string,
  checkoutId: string,
): Promise<Reply<'getCheckout'> | RefusalOf<'getCheckout'>> {
  const [checkout] = await selectCheckout(db, { id: checkoutId, userId });
  if (!checkout) return refuse('notFound');

  const { tries, refunded } = checkout;
  const stage = checkoutStage(checkout, now);
  return {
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
    ...checkout,
  };
}
