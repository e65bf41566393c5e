import { unique } from '@huoyuan/domain/collections';
import { lockUser } from '../accounts/lock-user';
import { anyOf } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { loadItems } from './load-items';

export const updateSelection: Handler<'updateSelection'> = async (
  work,
  { productIds, markup, customTitle },
) => {
  const { db, caller } = work;
  await lockUser(db, caller.userId);
  const { numUpdatedRows } = await db
    .updateTable('selectionItems')
    .set({ ...markup, customTitle })
    .where('userId', '=', caller.userId)
    .where('productId', '=', anyOf(productIds))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows < unique(productIds).length) return refuse('notFound');
  return { items: await loadItems(work, caller.userId, productIds) };
};
