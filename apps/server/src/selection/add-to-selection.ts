import { percentMarkup } from '@huoyuan/domain/markup';
import { MAX_SELECTION_ITEMS } from '@huoyuan/domain/selection';
import { lockUser } from '../accounts/lock-user';
import type { Db } from '../database/database';
import { newId } from '../database/ids';
import { insertRows } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { loadItems } from './load-items';

/** Withdrawn goods are taken too, so that removing one can be undone. */
export const addToSelection: Handler<'addToSelection'> = async (work, { items }) => {
  const { db, now, caller } = work;
  const { id: userId, defaultMarkupBp } = await lockUser(db, caller.userId);
  const wanted = new Map(items.map((item) => [item.productId, item]));
  const productIds = [...wanted.keys()];

  const known = await loadItems(work, userId, productIds);
  if (known.length < productIds.length) return refuse('notFound');
  for (const { product, isSelected } of known) if (isSelected) wanted.delete(product.id);
  if ((await countItems(db, userId)) + wanted.size > MAX_SELECTION_ITEMS) {
    return refuse('selectionFull');
  }

  // The latest id is listed first, so this keeps the order in which they were given.
  const rows = [...wanted.values()].reverse().map(({ productId, markup, customTitle = null }) => ({
    id: newId(),
    userId,
    productId,
    ...(markup ?? percentMarkup(defaultMarkupBp)),
    customTitle,
    createdAt: now,
  }));
  await insertRows(db, 'selectionItems', rows);
  return { items: await loadItems(work, userId, productIds) };
};

async function countItems(db: Db, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('selectionItems')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return count;
}
