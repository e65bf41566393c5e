import { addressIdentity } from '@huoyuan/domain/address-identity';
import { lockUser } from '../accounts/lock-user';
import type { Tx } from '../database/database';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { isRemote } from './save-addresses';
import { selectAddresses } from './select-addresses';

/** Orders still point at the row that gives way, so it only leaves the book and the cart. */
async function giveWay(db: Tx, userId: string, fromId: string, toId: string): Promise<void> {
  await db.updateTable('addresses').set({ inBook: false }).where('id', '=', fromId).execute();
  await db
    .updateTable('cartLines')
    .set({ addressId: toId })
    .where('userId', '=', userId)
    .where('addressId', '=', fromId)
    .execute();
}

export const updateAddress: Handler<'updateAddress'> = async (
  { db, caller: { userId } },
  { addressId, address, isOwn },
) => {
  await lockUser(db, userId);
  const rows = await selectAddresses(db, userId)
    .where((row) => row.or({ id: addressId, phone: address.phone }))
    .execute();
  const edited = rows.find(({ id }) => id === addressId);
  if (!edited) return refuse('notFound');

  const kept = rows.find((row) => addressIdentity(row) === addressIdentity(address)) ?? edited;
  if (kept !== edited) await giveWay(db, userId, edited.id, kept.id);

  const inBook = edited.inBook || kept.inBook;
  const changes = { ...address, isRemote: isRemote(address), isOwn, inBook };
  await db.updateTable('addresses').set(changes).where('id', '=', kept.id).execute();
  return { ...changes, id: kept.id };
};
