import { DAY } from '@huoyuan/domain/time';
import { EVERY_HOUR, forEachDue, type Job } from '../../kernel/jobs';

/** From a stream's end. */
export const CHAT_KEPT_MS = 60 * DAY;

/** A reported message stays, because its report would say nothing without it. */
export const clearOldChat: Job = {
  schedule: EVERY_HOUR,
  async run(services) {
    const { db, clock } = services;
    const due = await db
      .selectFrom('liveSessions')
      .select('id')
      .where('chatKeptUntil', '<=', clock.now())
      .execute();

    await forEachDue(services, 'clearOldChat', due, async ({ id }) => {
      const reported = db
        .selectFrom('liveReports')
        .select('messageNumber')
        .where('sessionId', '=', id)
        .where('messageNumber', 'is not', null);
      await db
        .deleteFrom('chatMessages')
        .where('sessionId', '=', id)
        .where('number', 'not in', reported)
        .execute();
      await db
        .updateTable('liveSessions')
        .set({ chatKeptUntil: null })
        .where('id', '=', id)
        .execute();
    });
  },
};
