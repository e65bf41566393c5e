import type { Handler } from '../kernel/handler';
import { addressIdsOf, loadLines, loadOffers, loadRecipients, skuIdsOf } from './load-cart';

export const getCart: Handler<'getCart'> = async ({ db, caller: { userId } }) => {
  const lines = await loadLines(db, userId);
  const [skus, addresses] = await Promise.all([
    loadOffers(db, userId, skuIdsOf(lines)),
    loadRecipients(db, userId, addressIdsOf(lines)),
  ]);
  return { lines, skus, addresses };
};
