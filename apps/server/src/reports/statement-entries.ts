import type { StatementSums } from '@huoyuan/contract/endpoints/reports';
import { sumBy } from '@huoyuan/domain/collections';
import type { Cents } from '@huoyuan/domain/money';
import { boundsOf, type Period } from '@huoyuan/domain/periods';
import { RETURN_WINDOW } from '@huoyuan/domain/returns';
import { after, HOUR, MINUTE } from '@huoyuan/domain/time';
import { type RawBuilder, sql } from 'kysely';
import type { Reading } from '../kernel/handler';
import type { OrderQuery } from '../order-state/order-rows';
import { ordersAt, ordersOf } from '../shipping/merchant-orders';

/** A sale or a refund, dated by the moment at which it counts. */
interface Entry extends StatementSums {
  time: Date;
  number: string;
}

/** The job that delivers by the clock writes this same time, however late it runs. */
const delivery = sql<Date>`coalesce(delivered_at, auto_deliver_at)`;

const windowEnd = sql`${delivery} + make_interval(hours => ${RETURN_WINDOW / HOUR})`;

/** A refund is dated when its transaction begins, so the last of a day may commit after midnight. */
const SETTLING = 10 * MINUTE;

export function isClosed(period: Period, now: Date): boolean {
  return now >= after(boundsOf(period).end, SETTLING);
}

/**
 * A shop's entries in a period, as a table for a `from` clause. A sale counts when its return window
 * closes, and a refund with its sale or, if it comes later, when it is made. No entry is ever dated
 * in the past or changed, so periods add up and a closed one stays as it is.
 */
export function entriesOf(
  merchantId: string | RawBuilder<unknown>,
  period: Period,
  now: Date,
): RawBuilder<Entry> {
  const { start, end } = boundsOf(period);
  const until = end < now ? end : now;
  const windowBefore = (moment: Date): Date => after(moment, -RETURN_WINDOW);
  return sql`(
    select ${windowEnd} as time, number, 1 as order_count,
      total - shipping_fee as sales, shipping_fee as fees, 0 as refunds, total as due
    from orders
    where merchant_id = ${merchantId} and shipped_at is not null
      and ${delivery} >= ${windowBefore(start)} and ${delivery} < ${windowBefore(until)}
    union all
    select counted.time, request.number, 0, 0, 0, amount, -amount
    from return_requests as request
      join orders on orders.id = request.order_id,
      lateral (select greatest(closed_at, ${windowEnd}) as time) as counted
    where request.merchant_id = ${merchantId} and request.state = 'refunded'
      and closed_at >= ${windowBefore(start)} and closed_at < ${until}
      and counted.time >= ${start} and counted.time < ${until}
  ) as entries`;
}

/** The columns of `StatementSums`, over a group of entries. */
export const entrySums = sql.join(
  ['order_count', 'sales', 'fees', 'refunds', 'due'].map(
    (column) => sql`sum(${sql.ref(column)}) as ${sql.ref(column)}`,
  ),
);

export function totalOf(parts: StatementSums[]): StatementSums {
  const sum = (field: keyof StatementSums): number => sumBy(parts, (part) => part[field]);
  return {
    orderCount: sum('orderCount'),
    sales: sum('sales'),
    fees: sum('fees'),
    refunds: sum('refunds'),
    due: sum('due'),
  };
}

/** What has been paid for, and not refunded, that no statement counts yet. */
export async function sumNotYetDue({ db, now }: Reading, merchantId: string): Promise<Cents> {
  const kept = (orders: OrderQuery): Promise<{ amount: Cents }> =>
    orders
      .select(sql<Cents>`coalesce(sum(total - refund_total), 0)`.as('amount'))
      .executeTakeFirstOrThrow();
  const inWindow = ordersOf(db, merchantId)
    .where('shippedAt', 'is not', null)
    .where(delivery, '>=', after(now, -RETURN_WINDOW));
  const sums = await Promise.all([kept(ordersAt(db, merchantId, 'toShip')), kept(inWindow)]);
  return sumBy(sums, ({ amount }) => amount);
}
