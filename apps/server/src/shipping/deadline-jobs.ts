import { groupBy, idsOf } from '@huoyuan/domain/collections';
import { isLate } from '@huoyuan/domain/order-states';
import { STAGE_STATES } from '@huoyuan/domain/shipping-stages';
import { sql } from 'kysely';
import { anyOf, literals } from '../database/rows';
import { EVERY_MINUTE, forEachDue, type Job } from '../kernel/jobs';
import { transact, type Work } from '../kernel/work';
import { askForRating } from '../listing/rate-shops';
import { deliverOrders } from '../order-state/fulfil-orders';
import { type LockedOrder, lockOrders } from '../order-state/lock-orders';
import { announceChange, tellBuyers, tellMerchants } from '../order-state/order-effects';
import type { OrderQuery } from '../order-state/order-rows';

/** After an outage, the rest waits for the next minute. */
const ORDERS_PER_RUN = 20_000;

interface Deadline {
  name: string;
  findDue: (orders: OrderQuery, now: Date) => OrderQuery;
  /** Gets the orders locked, when some may no longer be due. */
  handle: (work: Work, orders: LockedOrder[]) => Promise<void>;
}

/** A shop's orders fall due by the hundred, so they are handled together, and singly only if that fails. */
function deadlineJob({ name, findDue, handle }: Deadline): Job {
  return {
    schedule: EVERY_MINUTE,
    async run(services) {
      const due = await findDue(services.db.selectFrom('orders'), services.clock.now())
        .select(['id', 'merchantId'])
        .limit(ORDERS_PER_RUN)
        .execute();
      const settle = (ids: string[]): Promise<void> =>
        transact(services, async (work) => handle(work, await lockOrders(work.db, { ids })));

      const idsByShop = [...groupBy(due, (order) => order.merchantId).values()].map(idsOf);
      await forEachDue(services, name, idsByShop, (ids) =>
        settle(ids).catch(() => forEachDue(services, name, ids, (id) => settle([id]))),
      );
    },
  };
}

export const flagLateOrders = deadlineJob({
  name: 'flagLateOrders',
  findDue: (orders, now) =>
    orders
      .where('state', 'in', literals(STAGE_STATES.toShip))
      .where('lateFlaggedAt', 'is', null)
      .where('dispatchBy', '<', now)
      .orderBy('dispatchBy'),
  async handle(work, orders) {
    const late = orders.filter((order) => !order.lateFlaggedAt && isLate(order, work.now));
    await work.db
      .updateTable('orders')
      .set({ lateFlaggedAt: work.now })
      .where('id', '=', anyOf(idsOf(late)))
      .execute();
    await tellBuyers(work, 'order_late', late);
    await tellMerchants(work, 'order_late', late);
    await askForRating(work, late);
    announceChange(work, late);
  },
});

export const autoDeliverOrders = deadlineJob({
  name: 'autoDeliverOrders',
  findDue: (orders, now) =>
    orders
      .where('state', '=', sql.lit('shipped'))
      .where('autoDeliverAt', '<=', now)
      .orderBy('autoDeliverAt'),
  handle: (work, orders) =>
    deliverOrders(
      work,
      orders.filter(({ state }) => state === 'shipped'),
      'system',
    ),
});
