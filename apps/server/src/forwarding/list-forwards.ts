import { selectCards, toCard } from '../catalogue/product-cards';
import { PAGE_LIMIT, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';

export const listForwards: Handler<'listForwards'> = async ({ db, now, caller }, { cursor }) => {
  const history = selectCards(db)
    .innerJoin('forwardRecords as record', 'record.productId', 'products.id')
    .select(['record.id as recordId', 'record.createdAt'])
    .select(['mode', 'caption', 'resalePrice', 'status'])
    .where('record.userId', '=', caller.userId)
    .orderBy('record.id', 'desc')
    .limit(PAGE_LIMIT);
  const rows = await (cursor ? history.where('record.id', '<', cursor) : history).execute();

  const records = rows.map((row) => ({
    ...row,
    id: row.recordId,
    product: toCard(row, now),
    onSale: row.status === 'published',
  }));
  return toPage(records, (last) => last.id);
};
