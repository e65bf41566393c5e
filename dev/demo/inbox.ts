import type { Actor } from '../server/actor';

const LEFT_UNREAD = 3;

/** The demo's people have been in business for days, so they have read all but the latest news. */
export async function readOldNotices(user: Actor): Promise<void> {
  const lastRead = (await user.call('listNotices', {})).items[LEFT_UNREAD];
  if (lastRead) await user.call('markNoticeRead', { noticeId: lastRead.id, andOlder: true });
}
