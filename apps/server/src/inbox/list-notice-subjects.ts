import { NOTICES } from '@huoyuan/domain/notices';
import { toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { labelSubjects } from './label-subjects';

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
