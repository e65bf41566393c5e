import { NOTICES } from '@huoyuan/domain/notices';
import { sql } from 'kysely';
import { PAGE_LIMIT, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { labelSubjects } from './label-subjects';

export const listNotices: Handler<'listNotices'> = async ({ db, caller }, { cursor }) => {
  const inbox = db.selectFrom('notices').where('userId', '=', caller.userId);
  const rows = await (cursor ? inbox.where('id', '<', cursor) : inbox)
    .select(['id', 'kind', 'count', 'createdAt as time', 'readAt'])
    .select(sql<string>`subject_ids[1]`.as('firstId'))
    .orderBy('id', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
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

export const listNoticeSubjects: Handler<'listNoticeSubjects'> = async (
  { db, caller },
  { noticeId, cursor },
) => {
  const notice = await db
    .selectFrom('notices')
    .select(['kind', 'subjectIds'])
    .where((row) => row.and({ id: noticeId, userId: caller.userId }))
    .executeTakeFirst();
  if (!notice) return refuse('notFound');

  const { subject, title } = NOTICES[notice.kind];
  const start = cursor ? notice.subjectIds.indexOf(cursor) + 1 : 0;
  const { items, nextCursor } = toPage(notice.subjectIds.slice(start), (last) => last);
  const labelled = await labelSubjects(
    db,
    items.map((id) => ({ subject, id })),
  );
  return { subject, title, nextCursor, items: items.map(labelled) };
};
