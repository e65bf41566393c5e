import { lockUser } from '../accounts/lock-user';
import { anyOf } from '../database/rows';
import type { Handler } from '../kernel/handler';

export const removeFromSelection: Handler<'removeFromSelection'> = async (
  { db, caller },
  { productIds },
) => {
  await lockUser(db, caller.userId);
  await db
    .deleteFrom('selectionItems')
    .where('userId', '=', caller.userId)
    .where('productId', '=', anyOf(productIds))
    .execute();
  return {};
};
