import type { EncoderFault } from '@huoyuan/contract/endpoints/live';
import { after, SECOND } from '@huoyuan/domain/time';
import { sql } from 'kysely';
import { newId } from '../database/ids';
import type { Services } from '../kernel/services';
import type { StoredSegment } from './hls/playlist';
import { RTMP_LIMITS } from './rtmp/limits';
import { RtmpError } from './rtmp/rtmp-error';
import { encoderState, videoDeadline } from './sessions';
import { sessionChanged } from './topics';

export const RENEW_EVERY_MS = 3 * SECOND;

/** Outlasts any connection that has gone quiet, so only a dead process lets a lease run out. */
const LEASE_MS = RTMP_LIMITS.idleMs + 2 * RENEW_EVERY_MS;

const BAD_NAME = 'NetStream.Publish.BadName';

/** One connection's right to write a stream's video. */
export interface Lease {
  id: string;
  sessionId: string;
}

/** Also returns the segments that earlier connections left. */
export async function claimLease(
  { db, clock, events }: Services,
  streamKey: string,
): Promise<Lease & { segments: StoredSegment[] }> {
  // PostgreSQL refuses some bytes even as a parameter.
  const session =
    /^\w+$/.test(streamKey) &&
    (await db
      .selectFrom('liveSessions')
      .select('id')
      .where('streamKey', '=', streamKey)
      .executeTakeFirst());
  if (!session) throw new RtmpError('The stream key is wrong, or its stream has ended', BAD_NAME);

  const id = newId();
  const now = clock.now();
  const claimed = await db
    .updateTable('liveSessions')
    .set({ leaseId: id, leaseEndsAt: after(now, LEASE_MS), keyframeMs: null })
    .set('segments', sql`coalesce(segments, '[]')`)
    .where('streamKey', '=', streamKey)
    .where(encoderState(now), '=', 'absent')
    .returning('segments')
    .executeTakeFirst();
  if (!claimed) throw new RtmpError('Another encoder is already publishing', BAD_NAME);

  events.publish(sessionChanged(session.id), null);
  return { id, sessionId: session.id, segments: claimed.segments ?? [] };
}

/** Extends the lease, and records any new video. False once the stream has ended or moved on. */
export async function renewLease(
  { db, clock }: Services,
  lease: Lease,
  segments?: StoredSegment[],
): Promise<boolean> {
  const now = clock.now();
  const progress = segments && {
    segments: JSON.stringify(segments),
    keyframeMs: keyframeInterval(segments),
    videoDueAt: videoDeadline(now),
    encoderFault: null,
  };
  const { numUpdatedRows } = await db
    .updateTable('liveSessions')
    .set({ leaseEndsAt: after(now, LEASE_MS), ...progress })
    .where('id', '=', lease.sessionId)
    .where('leaseId', '=', lease.id)
    .where('state', '<>', 'ended')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** A change of scene adds keyframes, so the encoder's setting shows in its longest segment. */
function keyframeInterval(segments: StoredSegment[]): number {
  const latestRun = segments.filter((segment) => segment.run === segments.at(-1)?.run);
  return Math.max(...latestRun.map((segment) => segment.durationMs));
}

export async function releaseLease(
  { db, events }: Services,
  lease: Lease,
  encoderFault?: EncoderFault,
): Promise<void> {
  await db
    .updateTable('liveSessions')
    .set({ leaseId: null, leaseEndsAt: null, keyframeMs: null, encoderFault })
    .where('id', '=', lease.sessionId)
    .where('leaseId', '=', lease.id)
    .execute();
  events.publish(sessionChanged(lease.sessionId), null);
}
