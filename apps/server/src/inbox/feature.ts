import type { Feature } from '../kernel/feature';
import { countUnreadNotices } from './count-unread-notices';
import { listNoticeSubjects } from './list-notice-subjects';
import { listNotices } from './list-notices';
import { markNoticeRead } from './mark-notice-read';
import { pruneNotices } from './prune-notices';

export const inbox = {
  handlers: { listNotices, listNoticeSubjects, countUnreadNotices, markNoticeRead },
  jobs: { pruneNotices },
} satisfies Feature;
