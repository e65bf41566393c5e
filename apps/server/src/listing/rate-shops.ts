import { unique } from '@huoyuan/domain/collections';
import { type ShopRecord, shopRating } from '@huoyuan/domain/shop-rating';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { newId } from '../database/ids';
import { anyOf, insertRows } from '../database/rows';
import { EVERY_HOUR, forEachDue, type Job } from '../kernel/jobs';
import { transact, type Work } from '../kernel/work';

/** A shop can live down a bad start, and rating it costs the same however much it has sold. */
const ORDERS_RATED = 200;

/** Only ever appends, so that shipping waits for no lock on the shop. */
export function askForRating({ db, now }: Work, orders: { merchantId: string }[]): Promise<void> {
  const merchantIds = unique(orders.map((order) => order.merchantId));
  const requests = merchantIds.map((merchantId) => ({ id: newId(), merchantId, dueAt: now }));
  return insertRows(db, 'shopsToRate', requests);
}

/** Rates the shops that have had an order shipped, cancelled or flagged late since the last run. */
export const rateShops: Job = {
  schedule: EVERY_HOUR,
  async run(services) {
    const due = await services.db
      .selectFrom('shopsToRate')
      .select(['merchantId', sql<string[]>`array_agg(id)`.as('ids')])
      .where('dueAt', '<=', services.clock.now())
      .groupBy('merchantId')
      .execute();

    await forEachDue(services, 'rateShops', due, ({ merchantId, ids }) =>
      transact(services, async ({ db, now }) => {
        await db.deleteFrom('shopsToRate').where('id', '=', anyOf(ids)).execute();
        const rating = shopRating(await recordOf(db, merchantId, now));
        await db.updateTable('merchants').set({ rating }).where('id', '=', merchantId).execute();
      }),
    );
  },
};

/** Counts the shop's latest orders that say something about it. A buyer's change of mind does not. */
async function recordOf(db: Db, merchantId: string, now: Date): Promise<ShopRecord> {
  const { rows } = await sql<{ outcome: keyof ShopRecord }>`
    select outcome from (
      select id, case
        when shipped_at <= dispatch_by then 'onTime'
        when state <> 'cancelled' and dispatch_by < ${now} then 'late'
        when cancel_reason = 'out_of_stock' then 'cancelled'
        when cancel_reason = 'by_buyer'
          and dispatch_by < (select max(created_at) from order_history where order_id = orders.id)
          then 'cancelled'
      end as outcome
      from orders where merchant_id = ${merchantId} and paid_at is not null
    ) as judged
    where outcome is not null order by id desc limit ${ORDERS_RATED}
  `.execute(db);

  const record: ShopRecord = { onTime: 0, late: 0, cancelled: 0 };
  for (const { outcome } of rows) record[outcome] += 1;
  return record;
}
