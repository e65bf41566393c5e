import { DAY } from '@huoyuan/domain/time';
import { jobs } from '@huoyuan/server/features';
import type { Scene } from './scene';
import { moveClock, runJob } from './steps/time';

/** Longer than any one deadline. */
const ROUND = 11 * DAY;
const MAX_ROUNDS = 6;

const UNFINISHED = `
  select 'checkout' as kind, id from checkouts where paid_at is null and cancelled_at is null
  union all select 'payment', id from payment_attempts where next_check_at is not null
  union all select 'refund', id from refunds where confirmed_at is null
  union all select 'group', id from group_buys where state = 'open'
  union all select 'order', id from orders where state in ('pending_payment', 'shipped')
  union all select 'return', id from return_requests
    where state in ('requested', 'approved', 'returning')`;

/** With the users gone and the provider well again, the jobs alone must finish all that is open. */
export async function windDown(scene: Scene) {
  const { cluster, journal, pool, provider } = scene;
  provider.isReliable = true;

  let unfinished = [];
  for (let round = 0; round < MAX_ROUNDS; round++) {
    moveClock(scene, ROUND);
    for (const trade of [...provider.unacknowledged]) await provider.notify(cluster, trade);
    for (const name of Object.keys(jobs)) await runJob(scene, name);
    unfinished = (await pool.query(UNFINISHED)).rows;
    if (unfinished.length === 0) return;
  }
  for (const { kind, id } of unfinished) journal.fault(`No job ever finished ${kind} ${id}`);
}
