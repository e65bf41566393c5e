import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { playbackPath } from './playback';
import { findStartedSession } from './sessions';

export const getLiveRoom: Handler<'getLiveRoom'> = async ({ db, caller }, { sessionId }) => {
  const session = await findStartedSession(db, sessionId);
  if (!session) return refuse('notFound');

  const blocked = await db
    .selectFrom('chatBlocks')
    .innerJoin('users', 'users.id', 'chatBlocks.blockedId')
    .select(['users.id as userId', 'users.displayName as name'])
    .where('chatBlocks.userId', '=', caller.userId)
    .execute();
  return { ...session, playbackUrl: playbackPath(sessionId), blocked };
};
