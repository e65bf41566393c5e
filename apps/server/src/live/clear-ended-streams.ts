import { rm } from 'node:fs/promises';
import { sql } from 'kysely';
import { EVERY_MINUTE, forEachDue, type Job } from '../kernel/jobs';
import { videoFolder } from './playback';
import { encoderState } from './sessions';

/** Nothing is recorded: a stream's video goes once it has ended and its encoder has let go. */
export const clearEndedStreams: Job = {
  schedule: EVERY_MINUTE,
  async run(services) {
    const { db, clock, settings } = services;
    await db.deleteFrom('liveAudiences').where('expiresAt', '<=', clock.now()).execute();

    const ended = await db
      .selectFrom('liveSessions')
      .select('id')
      .where('state', '=', sql.lit('ended'))
      .where('segments', 'is not', null)
      .where(encoderState(clock.now()), '=', 'absent')
      .execute();
    await forEachDue(services, 'clearEndedStreams', ended, async ({ id }) => {
      await rm(videoFolder(settings, id), { recursive: true, force: true });
      await db.updateTable('liveSessions').set({ segments: null }).where('id', '=', id).execute();
    });
  },
};
