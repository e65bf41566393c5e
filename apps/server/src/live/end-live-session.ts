import type { OwnLiveSession } from '@huoyuan/contract/endpoints/live';
import { after } from '@huoyuan/domain/time';
import { type ExpressionOrFactory, sql, type SqlBool } from 'kysely';
import type { Tables } from '../database/tables';
import type { Handler } from '../kernel/handler';
import { EVERY_MINUTE, type Job } from '../kernel/jobs';
import { refuse } from '../kernel/refusal';
import { transact, type Work } from '../kernel/work';
import { CHAT_KEPT_MS } from './chat/clear-old-chat';
import { lockOwnSession } from './sessions';
import { sessionChanged } from './topics';

/** Every process hears of it: one drops the encoder, and each tells its viewers. */
async function endStreams(
  { db, now, publish }: Work,
  endedBy: OwnLiveSession['endedBy'],
  which: ExpressionOrFactory<Tables, 'liveSessions', SqlBool>,
): Promise<number> {
  const ended = await db
    .updateTable('liveSessions')
    .set({ state: 'ended', endedAt: now, endedBy, streamKey: null })
    .set('chatKeptUntil', after(now, CHAT_KEPT_MS))
    .where('state', '<>', 'ended')
    .where(which)
    .returning('id')
    .execute();
  for (const { id } of ended) publish(sessionChanged(id), null);
  return ended.length;
}

export const endLiveSession: Handler<'endLiveSession'> = async (work, { sessionId }) => {
  const session = await lockOwnSession(work.db, work.caller.merchantId, sessionId);
  if (!session) return refuse('notFound');
  await endStreams(work, 'host', (where) => where('id', '=', sessionId));
  return {};
};

/** The operator ends a stream, by itself or with its shop. False if there was none to end. */
export async function cutStream(
  work: Work,
  stream: { id: string } | { merchantId: string },
): Promise<boolean> {
  return (await endStreams(work, 'operator', (where) => where.and(stream))) > 0;
}

export const endSilentStreams: Job = {
  schedule: EVERY_MINUTE,
  async run(services) {
    await transact(services, (work) =>
      endStreams(work, 'silence', (where) =>
        where('state', '=', sql.lit('live')).and('videoDueAt', '<=', work.now),
      ),
    );
  },
};
