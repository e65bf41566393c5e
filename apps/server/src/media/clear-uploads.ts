import { rm } from 'node:fs/promises';
import { EVERY_MINUTE, forEachDue, type Job } from '../kernel/jobs';
import { transact, type Work } from '../kernel/work';
import { filesOf } from './media-paths';

const UPLOADS_PER_RUN = 1000;

/** Deletes the files that were uploaded and never used, or are used no longer. */
export const clearUploads: Job = {
  schedule: EVERY_MINUTE,
  async run(services) {
    const due = await services.db
      .selectFrom('uploads')
      .select('key')
      .where('clearAt', '<=', services.clock.now())
      .limit(UPLOADS_PER_RUN)
      .execute();
    await forEachDue(services, 'clearUploads', due, ({ key }) =>
      transact(services, (work) => clearUpload(work, key)),
    );
  },
};

/** The row's deletion commits only once the files are gone, so that none is ever forgotten. */
async function clearUpload({ db, now, settings }: Work, key: string): Promise<void> {
  const stillDue = await db
    .deleteFrom('uploads')
    .where('key', '=', key)
    .where('clearAt', '<=', now)
    .returning('key')
    .executeTakeFirst();
  if (!stillDue) return;
  const { incoming, stored, thumbnail } = filesOf(settings, key);
  for (const file of [incoming, stored, thumbnail]) await rm(file, { force: true });
}
