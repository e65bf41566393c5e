import { type ShippingStage, STAGE_STATES } from '@huoyuan/domain/shipping-stages';
import type { Db } from '../database/database';
import { literals } from '../database/rows';
import { isSeenByMerchant, type OrderQuery } from '../order-state/order-rows';

/** Every read of a merchant's starts here. */
export function ordersOf(db: Db, merchantId: string): OrderQuery {
  return db.selectFrom('orders').where(isSeenByMerchant(merchantId));
}

export function ordersAt(db: Db, merchantId: string, stage: ShippingStage): OrderQuery {
  return ordersOf(db, merchantId).where('state', 'in', literals(STAGE_STATES[stage]));
}
