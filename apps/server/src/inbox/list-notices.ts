import { NOTICES } from '@huoyuan/domain/notices';
import { sql } from 'kysely';
import { newestFirst, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';
import { labelSubjects } from './label-subjects';

export const listNotices: Handler<'listNotices'> = async ({ db, caller }, { cursor }) => {
  const inbox = db
    .selectFrom('notices')
    .select(['id', 'kind', 'count', 'createdAt as time', 'readAt'])
    .select(sql<string>`subject_ids[1]`.as('firstId'))
    .where('userId', '=', caller.userId);
  const rows = await newestFirst(inbox, 'id', cursor).execute();
  const { items, nextCursor } = toPage(rows, (last) => last.id);

  const labelled = await labelSubjects(
    db,
    items.map(({ kind, firstId }) => ({ subject: NOTICES[kind].subject, id: firstId })),
  );
  return {
    nextCursor,
    items: items.map((notice) => ({
      ...notice,
      ...NOTICES[notice.kind],
      first: labelled(notice.firstId),
      isRead: notice.readAt !== null,
    })),
  };
};
