import { randomBytes } from 'node:crypto';
import { newId } from '../database/ids';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { holdShop } from '../listing/shop';
import { ownProductIds } from './own-product-ids';

const STREAM_KEY_BYTES = 16;

export const createLiveSession: Handler<'createLiveSession'> = async ({ db, caller }, input) => {
  const { merchantId } = caller;
  // The lock makes a suspension wait, so that it finds this stream and ends it.
  const shop = await holdShop(db, merchantId);
  if (shop.isSuspended) return refuse('shopSuspended');

  const pinnedProductIds = await ownProductIds(db, merchantId, input.pinnedProductIds);
  if (!pinnedProductIds) return refuse('notFound');

  const created = await db
    .insertInto('liveSessions')
    .values({
      id: newId(),
      merchantId,
      title: input.title,
      pinnedProductIds,
      state: 'scheduled',
      streamKey: randomBytes(STREAM_KEY_BYTES).toString('hex'),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id as sessionId')
    .executeTakeFirst();
  return created ?? refuse('alreadyOpen');
};
