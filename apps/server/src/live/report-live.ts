import { HOUR } from '@huoyuan/domain/time';
import { newId } from '../database/ids';
import type { Handler } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';
import { refuse } from '../kernel/refusal';
import { findOtherAuthor } from './chat/moderation';
import { findStartedSession } from './sessions';

const REPORTS: RateLimit = { name: 'liveReports', max: 30, windowMs: HOUR };

export const reportLive: Handler<'reportLive'> = async (work, input) => {
  const { db, now, caller } = work;
  const { sessionId, messageNumber } = input;
  const subject = messageNumber
    ? await findOtherAuthor(db, caller.userId, { sessionId, messageNumber })
    : await findStartedSession(db, sessionId);
  if (!subject) return refuse('notFound');

  const limited = await spendAllowance(work, REPORTS, caller.userId);
  if (limited) return limited;

  await db
    .insertInto('liveReports')
    .values({ ...input, id: newId(), reporterId: caller.userId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return {};
};
