import { EVERY_HOUR, type Job } from '../kernel/jobs';

export const clearExpiredSignIns: Job = {
  schedule: EVERY_HOUR,
  async run({ db, clock }) {
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', clock.now()).execute();
    await db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
  },
};
