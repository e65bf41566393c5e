import { RETURN_DEADLINES, type ReturnState } from '@huoyuan/domain/returns';
import { EVERY_MINUTE, forEachDue, type Job } from '../kernel/jobs';
import { transact, type Work } from '../kernel/work';
import { moveReturn } from './move-return';
import { lockReturn } from './party-returns';

/** After an outage, the rest waits for the next minute. */
const REQUESTS_PER_RUN = 2000;

/** Since it was found, the request may have moved on, or a dispute may have put it off. */
async function moveOn(work: Work, returnId: string, state: ReturnState): Promise<void> {
  const locked = await lockReturn(work, returnId);
  const deadline = RETURN_DEADLINES[state];
  if (!deadline || locked?.request.state !== state) return;

  const { dueAt } = locked.request;
  if (dueAt && dueAt <= work.now) await moveReturn(work, locked, { to: deadline.to, by: 'system' });
}

function deadlineJob(name: string, state: ReturnState): Job {
  return {
    schedule: EVERY_MINUTE,
    async run(services) {
      const due = await services.db
        .selectFrom('returnRequests')
        .select('id')
        .where('state', '=', state)
        .where('dueAt', '<=', services.clock.now())
        .orderBy('dueAt')
        .limit(REQUESTS_PER_RUN)
        .execute();
      await forEachDue(services, name, due, ({ id }) =>
        transact(services, (work) => moveOn(work, id, state)),
      );
    },
  };
}

export const autoApproveReturns = deadlineJob('autoApproveReturns', 'requested');
export const lapseReturns = deadlineJob('lapseReturns', 'approved');
export const autoReceiveReturns = deadlineJob('autoReceiveReturns', 'returning');
