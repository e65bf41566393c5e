import { groupBy, unique } from '@huoyuan/domain/collections';
import type { NoticeKind } from '@huoyuan/domain/notices';
import { newId } from '../database/ids';
import { insertRows } from '../database/rows';
import { phonesOf } from '../kernel/topics';
import type { Work } from '../kernel/work';

/** Puts a notice in each user's inbox. Fifty orders shipped together make one notice, not fifty. */
export async function addNotices(
  work: Work,
  kind: NoticeKind,
  notices: { userId: string; subjectId: string }[],
): Promise<void> {
  const byUser = groupBy(notices, (notice) => notice.userId);
  await insertRows(
    work.db,
    'notices',
    [...byUser].map(([userId, hers]) => ({
      id: newId(),
      userId,
      kind,
      subjectIds: unique(hers.map(({ subjectId }) => subjectId)),
      createdAt: work.now,
    })),
  );
  for (const userId of byUser.keys()) work.publish(phonesOf(userId), { type: 'inboxChanged' });
}
