import { sumBy } from '@huoyuan/domain/collections';
import {
  isOpen,
  RETURN_STAGE_STATES,
  RETURN_STATES,
  type ReturnStage,
} from '@huoyuan/domain/returns';
import { literals } from '../database/rows';
import type { Handler } from '../kernel/handler';

export const countOpenReturns: Handler<'countOpenReturns'> = async ({ db, caller }) => {
  const counts = await db
    .selectFrom('returnRequests')
    .select((row) => ['state', row.fn.countAll<number>().as('count')])
    .where('merchantId', '=', caller.merchantId)
    .where('state', 'in', literals(RETURN_STATES.filter(isOpen)))
    .groupBy('state')
    .execute();
  const at = (stage: ReturnStage): number =>
    sumBy(counts, ({ state, count }) => (RETURN_STAGE_STATES[stage].includes(state) ? count : 0));
  return { toAnswer: at('toAnswer'), toReceive: at('toReceive'), toSend: at('toSend') };
};
