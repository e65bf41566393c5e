import { RETURN_STAGE_STATES } from '@huoyuan/domain/returns';
import { mergePages, PAGE_LIMIT, toPage } from '../database/paging';
import { literals } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { presentReturns } from './present-returns';

export const listReturns: Handler<'listReturns'> = async (context, { stage, cursor }) => {
  const { db, caller } = context;
  const isClosed = stage === 'closed';
  const all = db
    .selectFrom('returnRequests')
    .selectAll()
    .where('merchantId', '=', caller.merchantId);
  const rest = (cursor ? all.where('id', isClosed ? '<' : '>', cursor) : all).limit(PAGE_LIMIT);
  const states = literals(RETURN_STAGE_STATES[stage]);

  // Nearly all requests are closed, so those are found soon enough without an index by state.
  const rows = isClosed
    ? await rest.where('state', 'in', states).orderBy('id', 'desc').execute()
    : await mergePages(
        db,
        states.map((state) => rest.where('state', '=', state).orderBy('id')),
        'asc',
      );
  const page = toPage(rows, (last) => last.id);
  return { ...page, items: await presentReturns(context, page.items) };
};
