import { idsOf } from '@huoyuan/domain/collections';
import { DAY, HOUR } from '@huoyuan/domain/time';
import { expect, test } from 'vitest';
import { checkOut } from '../../../dev/server/shopping';
import { inboxOf } from '../../actors/inbox';
import { ship, shopWithOrders } from '../../actors/shipping';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test('each side hears of what happens to its orders', async () => {
  const { merchant, reseller, skuId, recipients, orderIds } = await shopWithOrders(world, 3);
  await checkOut(reseller, [{ skuId, qty: 2, addressId: recipients[0].id }]);
  await ship(merchant, orderIds[0]);
  await reseller.call('cancelOrder', { orderId: orderIds[1] });
  await world.runJobs('sendRefunds');
  world.clock.advance(49 * HOUR);
  await world.runJobs('expireCheckouts', 'flagLateOrders');

  const news = async (user) =>
    (await inboxOf(user)).map(({ kind, count, first }) => [kind, count, first.label]);
  expect(await news(merchant)).toEqual([
    ['order_late', 1, '顾客3 · 法式碎花连衣裙'],
    ['order_cancelled', 1, '顾客2 · 法式碎花连衣裙'],
    ['order_new', 3, '顾客1 · 法式碎花连衣裙'],
  ]);
  expect(await news(reseller)).toEqual([
    ['order_late', 1, '顾客3 · 法式碎花连衣裙'],
    ['checkout_expired', 1, '¥118'],
    ['order_refunded', 1, '顾客2 · 法式碎花连衣裙'],
    ['order_shipped', 1, '顾客1 · 法式碎花连衣裙'],
  ]);
});

test('a notice about many orders lists them all, in pages', async () => {
  const { merchant, orderIds } = await shopWithOrders(world, 23);
  const [{ id: noticeId }] = await inboxOf(merchant);
  const first = await merchant.call('listNoticeSubjects', { noticeId });
  const rest = await merchant.call('listNoticeSubjects', { noticeId, cursor: first.nextCursor });

  expect(idsOf([...first.items, ...rest.items])).toEqual(orderIds);
  expect(rest.nextCursor).toBeNull();
});

test('marking all as read spares a notice that she has not seen', async () => {
  const { merchant, reseller, orderIds } = await shopWithOrders(world, 4);
  for (const orderId of orderIds) await ship(merchant, orderId);
  const [, seen, older] = await inboxOf(reseller);
  const marks = async () => (await inboxOf(reseller)).map(({ isRead }) => isRead);

  await reseller.call('markNoticeRead', { noticeId: older.id });
  expect(await marks()).toEqual([false, false, true, false]);
  await reseller.call('markNoticeRead', { noticeId: seen.id, andOlder: true });
  expect(await marks()).toEqual([false, true, true, true]);
  expect(await reseller.call('countUnreadNotices', {})).toEqual({ unread: 1 });
  expect(await merchant.call('countUnreadNotices', {})).toEqual({ unread: 1 });
});

test('a notice is kept for 90 days', async () => {
  const { merchant, orderIds } = await shopWithOrders(world, 1);
  world.clock.advance(DAY);
  await ship(merchant, orderIds[0]);
  world.clock.advance(89 * DAY);
  await world.runJobs('pruneNotices');

  const kept = await world.services.db.selectFrom('notices').select('kind').execute();
  expect(kept).toEqual([{ kind: 'order_shipped' }]);
});
