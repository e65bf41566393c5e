import { idsOf } from '@huoyuan/domain/collections';
import { groupStateAt } from '@huoyuan/domain/group-buy';
import type { NoticeKind } from '@huoyuan/domain/notices';
import { endCheckouts } from '../checkout/end-checkouts';
import { addNotices } from '../inbox/add-notices';
import type { Work } from '../kernel/work';
import type { NewOrder } from '../order-state/new-order';
import { payOrders } from '../order-state/pay-orders';
import { placeOrders } from '../order-state/place-orders';
import { refundCheckouts } from '../refunds/owe-refunds';
import { announcePlaces, loadPlaces, markGivenUp, releaseUnits } from './places';
import type { GroupRow } from './tables';

/**
 * Ends a locked, open group if it is full, out of time or deserted. Places that are still unpaid
 * are cancelled with it, so money that comes for one of them later is refunded like any late money.
 */
export async function settleGroup(work: Work, group: GroupRow): Promise<void> {
  const { db, now } = work;
  const places = await loadPlaces(db, group);
  const unpaid = places.filter((place) => place.state === 'held');
  const sales = places.flatMap((place) => (place.state === 'paid' && place.sale) || []);
  announcePlaces(work, places);

  const state = places.length === 0 ? 'failed' : groupStateAt(group, sales.length, now);
  if (state === 'open') return;

  await db.updateTable('groupBuys').set({ state }).where('id', '=', group.id).execute();
  await db.updateTable('groupPlaces').set({ sale: null }).where('groupId', '=', group.id).execute();
  await markGivenUp(db, unpaid);
  const checkouts = unpaid.map(({ checkoutId, userId }) => ({ id: checkoutId, userId }));
  await endCheckouts(work, checkouts, 'cancelledAt');
  await tellMembers(work, `group_${state}`, group, sales);

  if (state === 'succeeded') await orderForMembers(work, sales);
  else await refundMembers(work, sales);
  await releaseUnits(work, group, state === 'succeeded' ? unpaid : places);
}

/** Each order takes over the unit that its place reserved. Dispatch hours start now. */
async function orderForMembers(work: Work, sales: NewOrder[]): Promise<void> {
  await placeOrders(work, sales);
  await payOrders(work, { ids: idsOf(sales) });
}

function refundMembers(work: Work, sales: NewOrder[]): Promise<void> {
  const debts = sales.map(({ purchase: { checkoutId }, total }) => ({
    checkoutId,
    causeId: checkoutId,
    amount: total,
  }));
  return refundCheckouts(work, 'group_failed', debts);
}

function tellMembers(
  work: Work,
  kind: NoticeKind,
  group: GroupRow,
  sales: NewOrder[],
): Promise<void> {
  const notices = sales.map(({ purchase }) => ({ userId: purchase.userId, subjectId: group.id }));
  return addNotices(work, kind, notices);
}
