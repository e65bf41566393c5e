import { MAX_UNREAD_COUNTED } from '@huoyuan/contract/endpoints/inbox';
import type { Handler } from '../kernel/handler';

export const countUnreadNotices: Handler<'countUnreadNotices'> = async ({ db, caller }) => {
  const unread = await db
    .selectFrom('notices')
    .select('id')
    .where('userId', '=', caller.userId)
    .where('readAt', 'is', null)
    .limit(MAX_UNREAD_COUNTED)
    .execute();
  return { unread: unread.length };
};
