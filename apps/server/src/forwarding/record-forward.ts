import { newId } from '../database/ids';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';

/** A product that was withdrawn while she posted it is recorded too: the post is out. */
export const recordForward: Handler<'recordForward'> = async ({ db, now, caller }, forward) => {
  const product = await db
    .selectFrom('products')
    .select('forwardAllowed')
    .where('id', '=', forward.productId)
    .where('publishedAt', 'is not', null)
    .executeTakeFirst();
  if (!product) return refuse('notFound');
  if (!product.forwardAllowed) return refuse('forwardNotAllowed');

  await db
    .insertInto('forwardRecords')
    .values({ ...forward, id: newId(), userId: caller.userId, createdAt: now })
    .execute();
  return { lastForward: { time: now, supplierPrice: forward.supplierPrice } };
};
