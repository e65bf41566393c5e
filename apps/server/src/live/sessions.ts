import { after, MINUTE } from '@huoyuan/domain/time';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Db, Tx } from '../database/database';
import type { LiveTables } from './tables';

type LiveSession = Selectable<LiveTables['liveSessions']>;

const LONGEST_SILENCE_MS = 2 * MINUTE;

export function videoDeadline(now: Date): Date {
  return after(now, LONGEST_SILENCE_MS);
}

export function lockOwnSession(
  db: Tx,
  merchantId: string,
  sessionId: string,
): Promise<LiveSession | undefined> {
  return db
    .selectFrom('liveSessions')
    .selectAll()
    .where('id', '=', sessionId)
    .where('merchantId', '=', merchantId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Viewers know of a stream from its Start on. */
export function findStartedSession(
  db: Db,
  sessionId: string,
): Promise<{ shopName: string; hostId: string } | undefined> {
  return db
    .selectFrom('liveSessions')
    .innerJoin('merchants', 'merchants.id', 'liveSessions.merchantId')
    .select(['merchants.shopName', 'merchants.userId as hostId'])
    .where('liveSessions.id', '=', sessionId)
    .where('liveSessions.startedAt', 'is not', null)
    .executeTakeFirst();
}

/** For a query on `liveSessions`: how many are watching, through all processes. */
export function viewerCount(now: Date): RawBuilder<number> {
  return sql`(
    select coalesce(sum(viewers), 0) from live_audiences
    where session_id = live_sessions.id and expires_at > ${now}
  )`;
}

/** For a query on `liveSessions`. A lease that has run out was left by a process that died. */
export function encoderState(now: Date): RawBuilder<'absent' | 'connected' | 'streaming'> {
  return sql`case
    when lease_ends_at is null or lease_ends_at <= ${now} then 'absent'
    when keyframe_ms is null then 'connected'
    else 'streaming'
  end`;
}
