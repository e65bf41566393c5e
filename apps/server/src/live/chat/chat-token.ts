import { after, MINUTE } from '@huoyuan/domain/time';
import { z } from 'zod';
import type { Handler } from '../../kernel/handler';
import { refuse } from '../../kernel/refusal';
import type { TokenKind } from '../../kernel/tokens';
import { findStartedSession } from '../sessions';

const participantSchema = z.object({
  sessionId: z.string(),
  userId: z.string(),
  name: z.string(),
  isHost: z.boolean(),
});
export type Participant = z.output<typeof participantSchema>;

export const chatToken: TokenKind<Participant> = { purpose: 'chat', claims: participantSchema };

export const getChatToken: Handler<'getChatToken'> = async (context, { sessionId }) => {
  const { db, now, tokens, caller } = context;
  const session = await findStartedSession(db, sessionId);
  if (!session) return refuse('notFound');

  const user = await db
    .selectFrom('users')
    .select(['id as userId', 'displayName as name'])
    .where('id', '=', caller.userId)
    .executeTakeFirstOrThrow();
  const participant = { ...user, sessionId, isHost: session.hostId === caller.userId };
  return { token: await tokens.sign(chatToken, participant, after(now, MINUTE)) };
};
