import type { OpenBusiness } from '@huoyuan/contract/endpoints/privacy';
import { RETURN_WINDOW } from '@huoyuan/domain/returns';
import { after } from '@huoyuan/domain/time';
import { type RawBuilder, sql } from 'kysely';
import type { Handler, Reading } from '../kernel/handler';
import type { Owner } from './erase-user';

/** Each kind of business, with the `from` and `where` that find its open rows. */
type Searches = [OpenBusiness, RawBuilder<unknown>][];

function ofBuyer(userId: string): Searches {
  const hers = sql`user_id = ${userId}`;
  return [
    ['payments', sql`checkouts where ${hers} and paid_at is null and cancelled_at is null`],
    ['orders', sql`orders where ${hers} and state in ('paid', 'accepted', 'shipped')`],
    ['returns', sql`orders where ${hers} and state = 'return_requested'`],
    [
      'groups',
      sql`group_places join group_buys on group_buys.id = group_id
        where ${hers} and group_places.state = 'paid' and group_buys.state = 'open'`,
    ],
    [
      'refunds',
      sql`refunds join checkouts on checkouts.id = checkout_id
        where ${hers} and confirmed_at is null`,
    ],
  ];
}

/** Merchants never learn of unpaid orders, and closing the shop deals with those. */
function ofShop(merchantId: string, now: Date): Searches {
  const its = sql`merchant_id = ${merchantId}`;
  return [
    ['orders', sql`orders where ${its} and (state in ('paid', 'accepted') or state = 'shipped')`],
    ['returns', sql`return_requests where ${its} and due_at is not null`],
    [
      'returnWindows',
      sql`orders where ${its} and shipped_at is not null and state = 'delivered'
        and coalesce(delivered_at, auto_deliver_at) >= ${after(now, -RETURN_WINDOW)}`,
    ],
    ['groups', sql`group_buys where ${its} and state = 'open'`],
    [
      'refunds',
      sql`refunds join orders on orders.id = order_id
        where ${its} and paid_at is not null and refund_total > 0 and confirmed_at is null`,
    ],
  ];
}

/** One statement, so that nothing slips through while it turns from one kind into another. */
export async function findOpenBusiness(
  { db, now }: Reading,
  { userId, merchantId }: Owner,
): Promise<OpenBusiness[]> {
  // Counted, since for `exists` the planner bets on an early find and reads through closed rows.
  const searches = (merchantId ? ofShop(merchantId, now) : ofBuyer(userId)).map(
    ([kind, rows]) => sql`select ${sql.lit(kind)} as kind from ${rows} having count(*) > 0`,
  );
  const found = await sql<{ kind: OpenBusiness }>`${sql.join(searches, sql` union all `)}`.execute(
    db,
  );
  return found.rows.map(({ kind }) => kind);
}

export const getOpenBusiness: Handler<'getOpenBusiness'> = async (reading) => ({
  open: await findOpenBusiness(reading, reading.caller),
});
