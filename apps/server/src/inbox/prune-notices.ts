import { after, DAY } from '@huoyuan/domain/time';
import { EVERY_HOUR, type Job } from '../kernel/jobs';

/** Longer than any order or return stays open, and each keeps its own history. */
const NOTICE_LIFETIME = 90 * DAY;

export const pruneNotices: Job = {
  schedule: EVERY_HOUR,
  async run({ db, clock }) {
    await db
      .deleteFrom('notices')
      .where('createdAt', '<=', after(clock.now(), -NOTICE_LIFETIME))
      .execute();
  },
};
