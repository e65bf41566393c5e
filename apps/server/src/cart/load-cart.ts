import type { Address } from '@huoyuan/contract/address';
import type { CartLine } from '@huoyuan/domain/cart';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { selectAddresses } from '../addresses/select-addresses';
import type { Db } from '../database/database';
import { prepareLists, type Slot } from '../database/prepared';
import { anyOf } from '../database/rows';
import type { Tables } from '../database/tables';
import type { OfferedSku } from '../order-state/new-order';
import { selectOffers, toOffer } from './offers';

/** Her lines, oldest first, to be narrowed by the caller. */
export function selectLines(
  db: Db,
  userId: string | RawBuilder<string>,
): SelectQueryBuilder<Tables, 'cartLines', CartLine> {
  return db
    .selectFrom('cartLines')
    .select(['id', 'skuId', 'qty', 'addressId', 'note'])
    .where('userId', '=', userId)
    .orderBy('id');
}

/** Leaves out lines that are not hers. */
export function loadLines(db: Db, userId: string, lineIds: string[]): Promise<CartLine[]> {
  return selectLines(db, userId).where('id', '=', anyOf(lineIds)).execute();
}

/** Leaves out addresses that are not hers. */
export function loadRecipients(db: Db, userId: string, addressIds: string[]): Promise<Address[]> {
  return selectAddresses(db, userId).where('id', '=', anyOf(addressIds)).execute();
}

const findCart = prepareLists(
  (db, isWhole: boolean, slot: Slot<{ userId: string; lineIds: string[] }>) => {
    const all = selectLines(db, slot('userId'));
    const namedBy = (column: keyof CartLine): RawBuilder<string[]> =>
      sql`array(select distinct ${sql.ref(column)} from lines)`;
    return {
      lines: isWhole ? all : all.where('id', '=', anyOf(slot('lineIds'))),
      offers: selectOffers(db, slot('userId'), namedBy('skuId')),
      recipients: selectAddresses(db, slot('userId')).where('id', '=', anyOf(namedBy('addressId'))),
    };
  },
);

/** Her whole cart, or some of its lines, with the SKUs and recipients that they name. */
export async function loadCart(
  db: Db,
  userId: string,
  lineIds?: string[],
): Promise<{ lines: CartLine[]; skus: OfferedSku[]; addresses: Address[] }> {
  const { lines, offers, recipients } = await findCart(db, !lineIds, {
    userId,
    lineIds: lineIds ?? [],
  });
  return { lines, skus: offers.map(toOffer), addresses: recipients };
}
