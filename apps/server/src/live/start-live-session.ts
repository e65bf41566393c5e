import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { lockOwnSession, videoDeadline } from './sessions';

export const startLiveSession: Handler<'startLiveSession'> = async (work, { sessionId }) => {
  const { db, now, caller } = work;
  const session = await lockOwnSession(db, caller.merchantId, sessionId);
  if (!session) return refuse('notFound');
  if (session.state === 'ended') return refuse('ended');

  await db
    .updateTable('liveSessions')
    .set({ state: 'live', startedAt: now, videoDueAt: videoDeadline(now) })
    .where('id', '=', sessionId)
    .where('state', '=', 'scheduled')
    .execute();
  return {};
};
