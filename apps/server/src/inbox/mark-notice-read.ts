import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { phonesOf } from '../kernel/topics';

/** "All" ends at a notice that she has seen, so that one which arrives meanwhile stays unread. */
export const markNoticeRead: Handler<'markNoticeRead'> = async (
  { db, now, publish, caller: { userId } },
  { noticeId, andOlder },
) => {
  const notice = await db
    .selectFrom('notices')
    .select('id')
    .where((row) => row.and({ id: noticeId, userId }))
    .executeTakeFirst();
  if (!notice) return refuse('notFound');

  await db
    .updateTable('notices')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where('id', andOlder ? '<=' : '=', noticeId)
    .execute();
  publish(phonesOf(userId), { type: 'inboxChanged' });
  return {};
};
