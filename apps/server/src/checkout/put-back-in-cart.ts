import { checkoutActions } from '@huoyuan/domain/checkout';
import { lockUser } from '../accounts/lock-user';
import { addLines } from '../cart/add-lines';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { phonesOf } from '../kernel/topics';
import { lockCheckout } from './lock-checkout';

export const putBackInCart: Handler<'putBackInCart'> = async (work, { checkoutId }) => {
  const { db, now } = work;
  const buyer = await lockUser(db, work.caller.userId);
  const checkout = await lockCheckout(db, checkoutId);
  if (checkout?.userId !== buyer.id) return refuse('notFound');

  const { putBack } = checkoutActions(checkout, now);
  if (putBack === 'groupPlace') return refuse('notFound');
  if (putBack !== 'allowed') return refuse(putBack);

  const lines = await db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select(['skuId', 'qty', 'addressId', 'orderLines.note'])
    .where('checkoutId', '=', checkoutId)
    .orderBy('orderLines.id')
    .execute();
  await db.updateTable('checkouts').set({ putBackAt: now }).where('id', '=', checkoutId).execute();
  work.publish(phonesOf(buyer.id), { type: 'ordersChanged' });
  return (await addLines(db, buyer, lines)) ?? {};
};
