import { findCity } from '@huoyuan/address/regions';
import { groupBy, idsOf, type NonEmpty } from '@huoyuan/domain/collections';
import type { ParcelStep } from '@huoyuan/domain/customer-parcel';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { anyOf } from '../database/rows';
import type { ShippingTables } from '../shipping/tables';
import type { ShippedParcel } from './parcel';

type Sighting = Pick<ShippingTables['trackingEvents'], 'kind' | 'time' | 'location'>;

/** None of the merchant's words pass, and the place of collection is the supplier's own. */
function toStep({ kind, time, location }: Sighting): ParcelStep {
  const city = kind === 'collected' ? null : findCity(location);
  return { kind, time, city: city && { en: city.romanised, zh: city.shortName } };
}

/**
 * A parcel's way as a customer may see it, from events that are newest first. The merchant may
 * give an event any past time, so delivery is put on top and the shipment last whatever they say.
 */
export function stepsOf(parcel: ShippedParcel, events: Sighting[]): NonEmpty<ParcelStep> {
  const { shippedAt, receivedAt } = parcel;
  const receipt = receivedAt && ({ kind: 'delivered', time: receivedAt, location: '' } as const);
  const delivery = events.find(({ kind }) => kind === 'delivered') ?? receipt;

  const steps: NonEmpty<ParcelStep> = [{ kind: 'shipped', time: shippedAt, city: null }];
  steps.unshift(...events.filter(({ kind }) => kind !== 'delivered').map(toStep));
  if (delivery) steps.unshift(toStep(delivery));
  return steps;
}

/** The first of each parcel's steps, by the parcel's id. */
export async function loadLatestSteps(
  db: Db,
  parcels: ShippedParcel[],
): Promise<Map<string, ParcelStep>> {
  if (parcels.length === 0) return new Map();
  const latest = await db
    .selectFrom('trackingEvents')
    .distinctOn('parcelId')
    .select(['parcelId', 'kind', 'time', 'location'])
    .where('parcelId', '=', anyOf(idsOf(parcels)))
    .orderBy('parcelId')
    .orderBy(sql`kind = 'delivered'`, 'desc')
    .orderBy('time', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const events = groupBy(latest, (event) => event.parcelId);
  return new Map(parcels.map((each) => [each.id, stepsOf(each, events.get(each.id) ?? [])[0]]));
}
