import type { Feature } from '../kernel/feature';
import { listNotices, listNoticeSubjects } from './list-notices';
import { pruneNotices } from './prune-notices';
import { countUnreadNotices, markNoticeRead } from './unread-notices';

export const inbox = {
  handlers: { listNotices, listNoticeSubjects, countUnreadNotices, markNoticeRead },
  jobs: { pruneNotices },
} satisfies Feature;
