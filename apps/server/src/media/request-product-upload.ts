import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { grantUpload } from './grant-upload';
import { productFolder } from './media-paths';

/** It needs no idempotency key: a repeat only leaves a grant unused. */
export const requestProductUpload: Handler<'requestProductUpload'> = async (
  context,
  { productId, file },
) => {
  const { db, clock, caller } = context;
  const product = await db
    .selectFrom('products')
    .select('id')
    .where((row) => row.and({ id: productId, merchantId: caller.merchantId }))
    .executeTakeFirst();
  if (!product) return refuse('notFound');

  const upload = { userId: caller.userId, folder: productFolder(productId), file };
  return grantUpload({ ...context, now: clock.now() }, upload);
};
