import { after, DAY } from '@huoyuan/domain/time';
import { z } from 'zod';
import { newId } from '../database/ids';
import type { TokenKind } from '../kernel/tokens';
import { sessionsEnded } from '../kernel/topics';
import type { Work } from '../kernel/work';

const SESSION_LIFETIME = 180 * DAY;

export const sessionToken: TokenKind<{ sessionId: string }> = {
  purpose: 'session',
  claims: z.object({ sessionId: z.uuid() }),
};

/** Returns the token. It works for as long as its row exists. */
export async function startSession({ db, now, tokens }: Work, userId: string): Promise<string> {
  const session = { id: newId(), userId, expiresAt: after(now, SESSION_LIFETIME) };
  await db.insertInto('sessions').values(session).execute();
  return tokens.sign(sessionToken, { sessionId: session.id }, session.expiresAt);
}

/** Ends all of a user's sessions, only one of them, or all except one. */
export async function endSessions(
  work: Work,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  let ending = work.db.deleteFrom('sessions').where('userId', '=', userId);
  if (only) ending = ending.where('id', '=', only);
  if (except) ending = ending.where('id', '!=', except);
  await ending.execute();
  work.publish(sessionsEnded(userId), null);
}
