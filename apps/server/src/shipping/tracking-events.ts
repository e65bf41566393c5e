import type { TrackingEventInput } from '@huoyuan/contract/tracking';
import { after, MINUTE } from '@huoyuan/domain/time';
import { inferTrackingKind } from '@huoyuan/domain/tracking';
import type { Db } from '../database/database';
import { insertRows, newId } from '../database/rows';
import { type Refusal, refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import type { ShippingTables } from './tables';

type EventRow = ShippingTables['trackingEvents'];
type Parcel = Pick<EventRow, 'orderId' | 'parcelId'>;
type TrackingEvent = Pick<EventRow, 'kind' | 'time' | 'location' | 'text'>;

/** A carrier's clock may run a little ahead of ours. */
const CLOCK_SKEW = 10 * MINUTE;

/** Several times what a parcel across the country gathers. */
const MAX_EVENTS_SHOWN = 100;

/** Lock the parcels' orders first. What a delivery sets off is the caller's to do. */
export async function recordTrackingEvent(
  { db, now }: Work,
  parcels: Parcel | Parcel[],
  { kind, time, location, text }: TrackingEventInput,
): Promise<TrackingEvent | Refusal<'eventInFuture', undefined>> {
  const event = {
    kind: kind ?? inferTrackingKind(text),
    time: new Date(time ?? now),
    location,
    text,
  };
  // It would stay the latest event, and hide every real one from the customer.
  if (event.time > after(now, CLOCK_SKEW)) return refuse('eventInFuture');

  const rows = [parcels].flat().map((parcel) => ({ id: newId(), ...parcel, ...event }));
  await insertRows(db, 'trackingEvents', rows);
  return event;
}

/** Newest first. */
export function loadTrackingEvents(db: Db, parcelId: string): Promise<TrackingEvent[]> {
  return db
    .selectFrom('trackingEvents')
    .select(['kind', 'time', 'location', 'text'])
    .where('parcelId', '=', parcelId)
    .orderBy('time', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_EVENTS_SHOWN)
    .execute();
}
