import { selectCards, toCard } from '../catalogue/product-cards';
import { newestFirst, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';

export const listForwards: Handler<'listForwards'> = async ({ db, now, caller }, { cursor }) => {
  const history = selectCards(db)
    .innerJoin('forwardRecords as record', 'record.productId', 'products.id')
    .select(['record.id as recordId', 'record.createdAt'])
    .select(['mode', 'caption', 'resalePrice', 'status'])
    .where('record.userId', '=', caller.userId);
  const rows = await newestFirst(history, 'record.id', cursor).execute();

  const records = rows.map((row) => ({
    ...row,
    id: row.recordId,
    product: toCard(row, now),
    onSale: row.status === 'published',
  }));
  return toPage(records, (last) => last.id);
};
