import { sumBy } from '@huoyuan/domain/collections';
import {
  isOpen,
  RETURN_STAGE_STATES,
  RETURN_STATES,
  type ReturnStage,
} from '@huoyuan/domain/returns';
import { PAGE_LIMIT, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';
import { presentReturns } from './present-returns';

export const listReturns: Handler<'listReturns'> = async (context, { stage, cursor }) => {
  const newestFirst = stage === 'closed';
  const atStage = context.db
    .selectFrom('returnRequests')
    .selectAll()
    .where('merchantId', '=', context.caller.merchantId)
    .where('state', 'in', RETURN_STAGE_STATES[stage]);
  const rows = await (cursor ? atStage.where('id', newestFirst ? '<' : '>', cursor) : atStage)
    .orderBy('id', newestFirst ? 'desc' : 'asc')
    .limit(PAGE_LIMIT)
    .execute();
  const page = toPage(rows, (last) => last.id);
  return { ...page, items: await presentReturns(context, page.items) };
};

export const countOpenReturns: Handler<'countOpenReturns'> = async ({ db, caller }) => {
  const counts = await db
    .selectFrom('returnRequests')
    .select((row) => ['state', row.fn.countAll<number>().as('count')])
    .where('merchantId', '=', caller.merchantId)
    .where('state', 'in', RETURN_STATES.filter(isOpen))
    .groupBy('state')
    .execute();
  const at = (stage: ReturnStage): number =>
    sumBy(counts, ({ state, count }) => (RETURN_STAGE_STATES[stage].includes(state) ? count : 0));
  return { toAnswer: at('toAnswer'), toReceive: at('toReceive'), toSend: at('toSend') };
};
