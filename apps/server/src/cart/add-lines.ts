import { MAX_QUANTITY } from '@huoyuan/contract/fields';
import { type CartLine, MAX_CART_LINES, mergeLines } from '@huoyuan/domain/cart';
import { type LockedUser, lockUser } from '../accounts/lock-user';
import type { Tx } from '../database/database';
import { insertRows, newId, updateRows } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { type Refusal, refuse } from '../kernel/refusal';
import { addressIdsOf, loadLines, loadOffers, loadRecipients, skuIdsOf } from './load-cart';

export const addCartLines: Handler<'addCartLines'> = async ({ db, caller }, { lines }) => {
  const user = await lockUser(db, caller.userId);
  return (await addLines(db, user, lines)) ?? {};
};

/** Adds lines to her cart, folding each into a line of the same SKU, recipient and note. */
export async function addLines(
  db: Tx,
  { id: userId }: LockedUser,
  lines: (Omit<CartLine, 'id'> & { id?: string })[],
): Promise<Refusal<'notFound' | 'quantityTooHigh' | 'cartFull', undefined> | null> {
  const [skuIds, addressIds] = [skuIdsOf(lines), addressIdsOf(lines)];
  const skus = await loadOffers(db, userId, skuIds);
  const recipients = await loadRecipients(db, userId, addressIds);
  if (skus.length < skuIds.length || recipients.length < addressIds.length) {
    return refuse('notFound');
  }

  const present = await loadLines(db, userId, { skuIds });
  const merged = mergeLines([
    ...present,
    ...lines.map((line) => ({ ...line, id: line.id ?? newId() })),
  ]);
  if (merged.some((line) => line.qty > MAX_QUANTITY)) return refuse('quantityTooHigh');

  const qtyBefore = new Map(present.map((line) => [line.id, line.qty]));
  const added = merged.filter((line) => !qtyBefore.has(line.id));
  const raised = merged.filter((line) => line.qty > (qtyBefore.get(line.id) ?? Infinity));
  if ((await countLines(db, userId)) + added.length > MAX_CART_LINES) return refuse('cartFull');

  await updateRows(db, 'cartLines', raised);
  await insertRows(
    db,
    'cartLines',
    added.map(({ id, skuId, qty, addressId, note }) => ({
      id,
      userId,
      skuId,
      qty,
      addressId,
      note,
    })),
  );
  return null;
}

async function countLines(db: Tx, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('cartLines')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return count;
}
