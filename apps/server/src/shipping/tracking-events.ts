import type { TrackingEventInput } from '@huoyuan/contract/tracking';
import { after, MINUTE } from '@huoyuan/domain/time';
import { inferTrackingKind } from '@huoyuan/domain/tracking';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { newId } from '../database/ids';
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

  // The event is sent once and not as JSON, in which PostgreSQL reads no time before the year 1.
  const rows = [parcels].flat().map((parcel) => ({ id: newId(), ...parcel }));
  await sql`
    insert into tracking_events (id, order_id, parcel_id, kind, time, location, text)
    select *, ${event.kind}, ${event.time}::timestamptz, ${location}, ${text}
    from json_to_recordset(${JSON.stringify(rows)}) as (id uuid, "orderId" uuid, "parcelId" uuid)
  `.execute(db);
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
