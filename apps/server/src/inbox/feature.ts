import type { Feature } from '../kernel/feature';
import { listNotices, listNoticeSubjects } from './list-notices';
import { countUnreadNotices, markNoticeRead } from './unread-notices';

export const inbox = {
  handlers: { listNotices, listNoticeSubjects, countUnreadNotices, markNoticeRead },
} satisfies Feature;
