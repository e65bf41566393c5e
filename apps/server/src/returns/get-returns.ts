import { orderVerdict, windowEnd } from '@huoyuan/domain/returns';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { signedMediaPath } from '../media/serve-media';
import { loadTrackingEvents } from '../shipping/tracking-events';
import { findPartyOrder, findReturn, returnsOfOrder } from './party-returns';
import { presentReturns } from './present-returns';
import { loadReturnableLines } from './returnable-lines';

export const getOrderReturns: Handler<'getOrderReturns'> = async (context, { orderId }) => {
  const order = await findPartyOrder(context, orderId);
  if (!order) return refuse('notFound');

  const requests = await returnsOfOrder(context.db, orderId);
  const lines = await loadReturnableLines(context, order, requests);
  return {
    verdict: orderVerdict(lines.map((line) => line.verdict)),
    windowEndsAt: order.deliveredAt && windowEnd(order.deliveredAt),
    lines,
    requests: await presentReturns(context, requests),
  };
};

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
