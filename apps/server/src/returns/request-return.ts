import { idsOf, unique } from '@huoyuan/domain/collections';
import { newId } from '../database/ids';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { keepUploads } from '../media/keep-uploads';
import { lockOrders } from '../order-state/lock-orders';
import { returnsOfOrder } from './party-returns';
import { photoFolder } from './request-return-upload';
import { entering, recordSteps, tellOthers } from './return-effects';
import { loadReturnableLines } from './returnable-lines';

/** Withdrawing frees the units, so without a limit one line could flood a shop's inbox. */
const MAX_REQUESTS_PER_LINE = 20;

export const requestReturn: Handler<'requestReturn'> = async (work, input) => {
  const { db, now, caller } = work;
  const { orderId, lineId, exchangeSkuId, qty } = input;
  const [order] = await lockOrders(db, { ids: [orderId], buyerId: caller.userId });
  if (!order) return refuse('notFound');

  const earlier = await returnsOfOrder(db, orderId);
  const line = (await loadReturnableLines(work, order, earlier)).find(({ id }) => id === lineId);
  if (!line) return refuse('notFound');
  if (line.verdict !== 'allowed') return refuse('notReturnable', { reason: line.verdict });
  if (qty > line.qtyLeft) return refuse('tooManyUnits', { qtyLeft: line.qtyLeft });
  if (earlier.filter((request) => request.lineId === lineId).length >= MAX_REQUESTS_PER_LINE) {
    return refuse('tooManyRequests');
  }

  const wanted = line.variants.find(({ id }) => id === exchangeSkuId);
  if (exchangeSkuId && !wanted) {
    const isOfProduct = idsOf(line.skus).includes(exchangeSkuId);
    return isOfProduct ? refuse('variantNotOffered') : refuse('notFound');
  }

  const photoKeys = unique(input.photoKeys);
  const lostPhotos = await keepUploads(work, photoFolder(orderId), photoKeys);
  if (lostPhotos) return lostPhotos;

  const request = await db
    .insertInto('returnRequests')
    .values({
      ...input,
      ...entering('requested', order, now),
      id: newId(),
      number: `${order.number}R${earlier.length + 1}`,
      merchantId: order.merchantId,
      amount: qty * line.unitPrice,
      photoKeys,
      exchangeVariant: wanted?.variant,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordSteps(work, { order, request }, ['requested'], 'buyer');
  await tellOthers(work, { order, request }, 'return_requested', 'buyer');
  return { returnId: request.id };
};
