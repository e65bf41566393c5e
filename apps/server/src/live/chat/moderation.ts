import { MAX_BLOCKED_VIEWERS } from '@huoyuan/contract/endpoints/live';
import { lockUser } from '../../accounts/lock-user';
import type { Db } from '../../database/database';
import type { Handler } from '../../kernel/handler';
import { refuse } from '../../kernel/refusal';
import { lockOwnSession } from '../sessions';
import { sessionChanged } from '../topics';

/** Who wrote a message, unless the caller did. Naming people by message keeps ids from probing. */
export async function findOtherAuthor(
  db: Db,
  callerId: string,
  { sessionId, messageNumber }: { sessionId: string; messageNumber: number },
): Promise<string | undefined> {
  const message = await db
    .selectFrom('chatMessages')
    .select('authorId')
    .where('sessionId', '=', sessionId)
    .where('number', '=', messageNumber)
    .where('authorId', '<>', callerId)
    .executeTakeFirst();
  return message?.authorId;
}

export const muteViewer: Handler<'muteViewer'> = async ({ db, caller, publish }, input) => {
  const session = await lockOwnSession(db, caller.merchantId, input.sessionId);
  const authorId = await findOtherAuthor(db, caller.userId, input);
  if (!session || !authorId) return refuse('notFound');

  const others = session.mutedIds.filter((id) => id !== authorId);
  await db
    .updateTable('liveSessions')
    .set({ mutedIds: input.muted ? [...others, authorId] : others })
    .where('id', '=', input.sessionId)
    .execute();
  publish(sessionChanged(input.sessionId), null);
  return {};
};

/** Every viewer gets the same frames, so it is the phone that hides a blocked author. */
export const blockViewer: Handler<'blockViewer'> = async ({ db, caller: { userId } }, input) => {
  const blockedId = await findOtherAuthor(db, userId, input);
  if (!blockedId) return refuse('notFound');

  await lockUser(db, userId);
  await db
    .insertInto('chatBlocks')
    .values({ userId, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { count } = await db
    .selectFrom('chatBlocks')
    .select((rows) => rows.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return count > MAX_BLOCKED_VIEWERS ? refuse('tooManyBlocked') : {};
};

export const unblockViewer: Handler<'unblockViewer'> = async ({ db, caller }, { userId }) => {
  const { numDeletedRows } = await db
    .deleteFrom('chatBlocks')
    .where('userId', '=', caller.userId)
    .where('blockedId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0 ? {} : refuse('notFound');
};
