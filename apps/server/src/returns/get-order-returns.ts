import { orderVerdict, windowEnd } from '@huoyuan/domain/returns';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { findPartyOrder, returnsOfOrder } from './party-returns';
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
