import {
  type ChatMessage,
  KEPT_MESSAGES,
  type RoomDetails,
  type RoomStatus,
} from '@huoyuan/contract/chat-socket';
import { after, SECOND } from '@huoyuan/domain/time';
import { loadCards } from '../../catalogue/product-cards';
import type { Db } from '../../database/database';
import type { Services } from '../../kernel/services';
import { jobWanted } from '../../kernel/topics';
import { encoderState, viewerCount } from '../sessions';

const AUDIENCE_EXPIRES_MS = 15 * SECOND;

export async function loadStatus(
  { db, clock, events }: Services,
  sessionId: string,
): Promise<RoomStatus> {
  const now = clock.now();
  const { state, encoder, videoDueAt, viewers, likes } = await db
    .selectFrom('liveSessions')
    .select(['state', 'likes', 'videoDueAt'])
    .select([viewerCount(now).as('viewers'), encoderState(now).as('encoder')])
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();

  // Viewers should not have to wait for the schedule's next minute.
  if (state === 'live' && videoDueAt && videoDueAt <= now) {
    events.publish(jobWanted, 'endSilentStreams');
  }
  const hasEnded = state === 'ended';
  return { viewers, likes, hasEnded, hasVideo: !hasEnded && encoder === 'streaming' };
}

export async function loadDetails(
  { db, clock }: Services,
  sessionId: string,
): Promise<RoomDetails> {
  const { title, mutedIds, pinnedProductIds } = await db
    .selectFrom('liveSessions')
    .select(['title', 'mutedIds', 'pinnedProductIds'])
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  const pinnedProducts = await loadCards({ db, now: clock.now() }, pinnedProductIds);
  return { title, mutedIds, pinnedProducts };
}

export async function loadMessages(
  db: Db,
  sessionId: string,
  afterNumber: number,
): Promise<ChatMessage[]> {
  const newestFirst = await db
    .selectFrom('chatMessages')
    .innerJoin('users', 'users.id', 'chatMessages.authorId')
    .select(['number', 'chatMessages.id', 'authorId', 'displayName as authorName', 'text'])
    .where('sessionId', '=', sessionId)
    .where('number', '>', afterNumber)
    .orderBy('number', 'desc')
    .limit(KEPT_MESSAGES)
    .execute();
  return newestFirst.reverse();
}

export async function addLikes(db: Db, sessionId: string, likes: number): Promise<void> {
  await db
    .updateTable('liveSessions')
    .set((row) => ({ likes: row('likes', '+', likes) }))
    .where('id', '=', sessionId)
    .execute();
}

export async function saveAudience(
  { db, clock }: Services,
  audience: { sessionId: string; roomId: string; viewers: number },
): Promise<void> {
  const fresh = { viewers: audience.viewers, expiresAt: after(clock.now(), AUDIENCE_EXPIRES_MS) };
  await db
    .insertInto('liveAudiences')
    .values({ ...audience, ...fresh })
    .onConflict((conflict) => conflict.columns(['sessionId', 'roomId']).doUpdateSet(fresh))
    .execute();
}
