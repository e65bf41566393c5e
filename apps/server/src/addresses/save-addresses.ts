import { REMOTE_PROVINCE_CODES } from '@huoyuan/address/regions';
import type { Address } from '@huoyuan/contract/address';
import { addressIdentity } from '@huoyuan/domain/address-identity';
import { idsOf, unique } from '@huoyuan/domain/collections';
import type { PostalAddress } from '@huoyuan/domain/postal-address';
import { lockUser } from '../accounts/lock-user';
import { newId } from '../database/ids';
import { anyOf, insertRows, updateRows } from '../database/rows';
import type { Handler } from '../kernel/handler';
import type { Work } from '../kernel/work';
import { selectAddresses } from './select-addresses';

export function isRemote({ provinceCode }: PostalAddress): boolean {
  return REMOTE_PROVINCE_CODES.includes(provinceCode);
}

/**
 * Gives the user's row for each address, in their order, and makes those that she lacks. It sets
 * the marks that are true and clears none. Lock the user first, or twins could be made.
 */
export async function storeAddresses(
  { db, now }: Work,
  userId: string,
  addresses: readonly PostalAddress[],
  { inBook, isOwn = false }: { inBook: boolean; isOwn?: boolean },
): Promise<Address[]> {
  const known = await selectAddresses(db, userId)
    .where('phone', '=', anyOf(addresses.map(({ phone }) => phone)))
    .execute();
  const rows = new Map(known.map((row) => [addressIdentity(row), row]));

  const stored = addresses.map((address) => {
    const identity = addressIdentity(address);
    const row = rows.get(identity) ?? {
      ...address,
      id: newId(),
      isRemote: isRemote(address),
      isOwn,
      inBook,
    };
    row.inBook ||= inBook;
    row.isOwn ||= isOwn;
    rows.set(identity, row);
    return row;
  });

  const knownIds = new Set(idsOf(known));
  const touched = unique(stored).map((row) => ({ ...row, userId, savedAt: now }));
  const made = touched.filter(({ id }) => !knownIds.has(id));
  const reused = touched.filter(({ id }) => knownIds.has(id));
  await insertRows(db, 'addresses', made);
  await updateRows(db, 'addresses', reused);
  return stored;
}

export const saveAddresses: Handler<'saveAddresses'> = async (work, { addresses, ...marks }) => {
  const user = await lockUser(work.db, work.caller.userId);
  return { addresses: await storeAddresses(work, user.id, addresses, marks) };
};
