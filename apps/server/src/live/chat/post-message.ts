import type { ChatPost, PostRefusal } from '@huoyuan/contract/chat-socket';
import { SECOND } from '@huoyuan/domain/time';
import { sql } from 'kysely';
import { type RateLimit, spendAllowance } from '../../kernel/rate-limit';
import type { Services } from '../../kernel/services';
import { roomStirred } from '../topics';
import type { Participant } from './chat-token';

const POSTS: RateLimit = { name: 'chat', max: 8, windowMs: 10 * SECOND };

/** Stores a message for every process to pick up, or says why not. */
export async function postMessage(
  { db, clock, events }: Services,
  { sessionId, userId }: Participant,
  { id, text }: ChatPost,
): Promise<PostRefusal | null> {
  const earlier = db
    .selectFrom('chatMessages')
    .select('number')
    .where('authorId', '=', userId)
    .where('chatMessages.id', '=', id);
  const { isPosted, isMuted } = await db
    .selectFrom('liveSessions')
    .select((row) => row.exists(earlier).as('isPosted'))
    .select(sql<boolean>`${userId} = any(muted_ids)`.as('isMuted'))
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  if (isPosted) return 'alreadyPosted';
  if (isMuted) return 'muted';

  const now = clock.now();
  if (await spendAllowance({ db, now }, POSTS, userId)) return 'rateLimited';

  // The session's row lock makes numbers commit in order, and none after the stream's end.
  const { rows } = await sql`
    with numbered as (
      update live_sessions set last_message_number = last_message_number + 1
      where id = ${sessionId} and state = 'live'
      returning id, last_message_number
    ), stored as (
      insert into chat_messages (session_id, number, author_id, id, text, sent_at)
      select id, last_message_number, ${userId}, ${id}, ${text}, ${now} from numbered
      on conflict do nothing
    )
    select id from numbered
  `.execute(db);
  if (rows.length === 0) return 'ended';

  events.publish(roomStirred(sessionId), null);
  return null;
}
