import { groupBy, idsOf } from '@huoyuan/domain/collections';
import { formatYuan } from '@huoyuan/domain/money';
import type { NoticeSubject } from '@huoyuan/domain/notices';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { anyOf } from '../database/rows';

interface Labelled {
  id: string;
  label: string;
}

type LoadLabels = (db: Db, ids: string[]) => Promise<Labelled[]>;

/** Merchants read it too, so it holds only what both sides may see. */
const saleLabel = sql<string>`address_snapshot->>'name' || ' · ' || title`.as('label');

const labelLoaders: Record<NoticeSubject, LoadLabels> = {
  order: (db, ids) =>
    db
      .selectFrom('orders')
      .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
      .distinctOn('orders.id')
      .select(['orders.id', saleLabel])
      .where('orders.id', '=', anyOf(ids))
      .orderBy('orders.id')
      .orderBy('orderLines.id')
      .execute(),

  return: (db, ids) =>
    db
      .selectFrom('returnRequests')
      .innerJoin('orders', 'orders.id', 'returnRequests.orderId')
      .innerJoin('orderLines', 'orderLines.id', 'returnRequests.lineId')
      .select(['returnRequests.id', saleLabel])
      .where('returnRequests.id', '=', anyOf(ids))
      .execute(),

  async checkout(db, ids) {
    const checkouts = await db
      .selectFrom('checkouts')
      .select(['id', 'total'])
      .where('id', '=', anyOf(ids))
      .execute();
    return checkouts.map(({ id, total }) => ({ id, label: formatYuan(total) }));
  },

  group: (db, ids) =>
    db
      .selectFrom('groupBuys')
      .innerJoin('skus', 'skus.id', 'groupBuys.skuId')
      .innerJoin('products', 'products.id', 'skus.productId')
      .select(['groupBuys.id', 'title as label'])
      .where('groupBuys.id', '=', anyOf(ids))
      .execute(),
};

/** Loads the labels of these subjects, and gives a function that looks one up. */
export async function labelSubjects(
  db: Db,
  subjects: { subject: NoticeSubject; id: string }[],
): Promise<(id: string) => Labelled> {
  const labels = new Map<string, string>();
  for (const [subject, alike] of groupBy(subjects, (each) => each.subject)) {
    const loaded = await labelLoaders[subject](db, idsOf(alike));
    for (const { id, label } of loaded) labels.set(id, label);
  }
  return (id) => ({ id, label: labels.get(id) ?? '' });
}
