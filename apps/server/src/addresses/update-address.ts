import { addressIdentity } from '@huoyuan/domain/address-identity';
import { idsOf } from '@huoyuan/domain/collections';
import { type LockedUser, lockUser } from '../accounts/lock-user';
import { addLines } from '../cart/add-lines';
import { selectLines } from '../cart/load-cart';
import { removeLines } from '../cart/remove-lines';
import type { Tx } from '../database/database';
import { literals, updateRows } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { ownOrders } from '../orders/own-orders';
import { isRemote } from './save-addresses';
import { selectAddresses } from './select-addresses';

/** "Put back in cart" takes an unpaid order's recipient by its id, and must not bring a typo back. */
async function repointUnpaidOrders(
  db: Tx,
  user: LockedUser,
  fromId: string,
  toId: string,
): Promise<void> {
  const unpaid = await ownOrders(db, user.id)
    .select('id')
    .where('state', 'in', literals(['pending_payment', 'cancelled']))
    .where('addressId', '=', fromId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const changes = unpaid.map(({ id }) => ({ id, addressId: toId }));
  await updateRows(db, 'orders', changes);
}

/** Other orders still point at the row that gives way, so it only leaves the book and the cart. */
async function giveWay(
  db: Tx,
  user: LockedUser,
  fromId: string,
  toId: string,
): ReturnType<typeof addLines> {
  await db.updateTable('addresses').set({ inBook: false }).where('id', '=', fromId).execute();
  await repointUnpaidOrders(db, user, fromId, toId);
  const lines = await selectLines(db, user.id).where('addressId', '=', fromId).execute();
  const moved = lines.map((line) => ({ ...line, addressId: toId }));
  await removeLines(db, user, idsOf(moved));
  return addLines(db, user, moved);
}

export const updateAddress: Handler<'updateAddress'> = async (
  { db, caller: { userId } },
  { addressId, address, isOwn },
) => {
  const user = await lockUser(db, userId);
  const rows = await selectAddresses(db, userId)
    .where((row) => row.or({ id: addressId, phone: address.phone }))
    .execute();
  const edited = rows.find(({ id }) => id === addressId);
  if (!edited) return refuse('notFound');

  const kept = rows.find((row) => addressIdentity(row) === addressIdentity(address)) ?? edited;
  const refusal = kept !== edited && (await giveWay(db, user, edited.id, kept.id));
  if (refusal) return refusal;

  const inBook = edited.inBook || kept.inBook;
  const changes = { ...address, isRemote: isRemote(address), isOwn, inBook };
  await db.updateTable('addresses').set(changes).where('id', '=', kept.id).execute();
  return { ...changes, id: kept.id };
};
