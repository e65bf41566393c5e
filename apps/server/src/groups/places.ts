import { idsOf } from '@huoyuan/domain/collections';
import { sql } from 'kysely';
import type { Tx } from '../database/database';
import { anyOf } from '../database/rows';
import { phonesOf } from '../kernel/topics';
import type { Work } from '../kernel/work';
import { settleStock } from '../stock/move-stock';
import type { GroupRow, PlaceRow } from './tables';

/** The places that are held or paid. */
export function loadPlaces(db: Tx, group: GroupRow): Promise<PlaceRow[]> {
  return db
    .selectFrom('groupPlaces')
    .selectAll()
    .where('groupId', '=', group.id)
    .where('state', '!=', 'given_up')
    .orderBy('id')
    .execute();
}

/** Whether she has yet to pay for a place in a group on any variant of this SKU's product. */
export async function holdsUnpaidPlace(db: Tx, userId: string, skuId: string): Promise<boolean> {
  const product = db.selectFrom('skus').select('productId').where('id', '=', skuId);
  const place = await db
    .selectFrom('groupPlaces')
    .innerJoin('groupBuys', 'groupBuys.id', 'groupPlaces.groupId')
    .innerJoin('skus', 'skus.id', 'groupBuys.skuId')
    .select('groupPlaces.id')
    .where('userId', '=', userId)
    .where('groupPlaces.state', '=', sql.lit('held'))
    .where('productId', '=', product)
    .executeTakeFirst();
  return place !== undefined;
}

export async function markGivenUp(db: Tx, places: PlaceRow[]): Promise<void> {
  await db
    .updateTable('groupPlaces')
    .set({ state: 'given_up', sale: null })
    .where('id', '=', anyOf(idsOf(places)))
    .execute();
}

export function releaseUnits(work: Work, { skuId }: GroupRow, places: PlaceRow[]): Promise<void> {
  const units = places.map((place) => ({ skuId, qty: 1, causeId: place.id }));
  return settleStock(work, 'release', units);
}

export function announcePlaces(work: Work, places: PlaceRow[]): void {
  for (const { userId, groupId } of places) {
    work.publish(phonesOf(userId), { type: 'groupChanged', groupId });
  }
}
