import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { signedMediaPath } from '../media/serve-media';
import { loadTrackingEvents } from '../shipping/tracking-events';
import { findPartyOrder, findReturn } from './party-returns';
import { presentReturns } from './present-returns';

export const getReturn: Handler<'getReturn'> = async (context, { returnId }) => {
  const { db, caller } = context;
  const row = await findReturn(db, returnId);
  if (!row || !(await findPartyOrder(context, row.orderId))) return refuse('notFound');

  const [[request], photos, events, history] = await Promise.all([
    presentReturns(context, [row]),
    Promise.all(row.photoKeys.map((key) => signedMediaPath(context, key))),
    loadTrackingEvents(db, returnId),
    db
      .selectFrom('returnHistory')
      .select(['state', 'actor', 'createdAt as time'])
      .where('returnId', '=', returnId)
      .orderBy('position', 'desc')
      .execute(),
  ]);
  if (!request) return refuse('notFound');

  const returnAddress = caller.role === 'reseller' ? row.returnAddress : null;
  return { ...request, photos, events, history, returnAddress };
};
