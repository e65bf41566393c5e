import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { loadSkus, toMerchantProduct } from './stored-product';

export const getMerchantProduct: Handler<'getMerchantProduct'> = async (
  { db, now, caller },
  { productId },
) => {
  const product = await db
    .selectFrom('products')
    .selectAll()
    .where((row) => row.and({ id: productId, merchantId: caller.merchantId }))
    .executeTakeFirst();
  if (!product) return refuse('notFound');
  return toMerchantProduct(product, await loadSkus(db, productId), now);
};
