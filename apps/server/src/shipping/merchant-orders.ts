import { type ShippingStage, STAGE_STATES } from '@huoyuan/domain/shipping-stages';
import type { Db } from '../database/database';
import { literals } from '../database/rows';
import type { OrderQuery } from '../order-state/order-rows';

/** Every read starts here, since a merchant never sees an order that was not paid. */
export function ordersOf(db: Db, merchantId: string): OrderQuery {
  return db
    .selectFrom('orders')
    .where('merchantId', '=', merchantId)
    .where('paidAt', 'is not', null);
}

export function ordersAt(db: Db, merchantId: string, stage: ShippingStage): OrderQuery {
  return ordersOf(db, merchantId).where('state', 'in', literals(STAGE_STATES[stage]));
}
