import { MAX_BATCH_ORDERS } from '@huoyuan/contract/endpoints/shipping';
import { after, DAY } from '@huoyuan/domain/time';
import type { Handler } from '../kernel/handler';
import { fetchIds } from './batches';
import { ordersAt } from './merchant-orders';

/** An older parcel has long left, and "collected just now" would mislead its customer. */
const AWAITS_CARRIER_FOR = DAY;

export const listUncollectedOrders: Handler<'listUncollectedOrders'> = async ({
  db,
  now,
  caller,
}) => {
  const uncollected = ordersAt(db, caller.merchantId, 'shipped')
    .where('shippedAt', '>', after(now, -AWAITS_CARRIER_FOR))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb.selectFrom('trackingEvents').select('parcelId').whereRef('parcelId', '=', 'orders.id'),
        ),
      ),
    )
    .limit(MAX_BATCH_ORDERS);
  return { orderIds: await fetchIds(uncollected) };
};
