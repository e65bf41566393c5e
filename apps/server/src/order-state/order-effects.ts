import { idsOf } from '@huoyuan/domain/collections';
import type { NoticeKind } from '@huoyuan/domain/notices';
import type { Tx } from '../database/database';
import { anyOf } from '../database/rows';
import { addNotices } from '../inbox/add-notices';
import { phonesOf } from '../kernel/topics';
import type { Work } from '../kernel/work';
import type { MovedUnits } from '../stock/move-stock';
import type { LockedOrder } from './lock-orders';

type Parties = Pick<LockedOrder, 'id' | 'userId' | 'merchantUserId'>;

export function tellBuyers(work: Work, kind: NoticeKind, orders: Parties[]): Promise<void> {
  const notices = orders.map(({ id, userId }) => ({ userId, subjectId: id }));
  return addNotices(work, kind, notices);
}

export function tellMerchants(work: Work, kind: NoticeKind, orders: Parties[]): Promise<void> {
  const notices = orders.map(({ id, merchantUserId }) => ({
    userId: merchantUserId,
    subjectId: id,
  }));
  return addNotices(work, kind, notices);
}

/** For a change that moves no state, and so is pushed by nothing else. */
export function announceChange(work: Work, orders: Parties[]): void {
  for (const userId of new Set(orders.flatMap((order) => [order.userId, order.merchantUserId]))) {
    work.publish(phonesOf(userId), { type: 'ordersChanged' });
  }
}

/** The units that these orders hold. */
export function unitsOf(db: Tx, orders: Parties[]): Promise<MovedUnits[]> {
  return db
    .selectFrom('orderLines')
    .select(['skuId', 'qty', 'orderId as causeId'])
    .where('orderId', '=', anyOf(idsOf(orders)))
    .execute();
}
