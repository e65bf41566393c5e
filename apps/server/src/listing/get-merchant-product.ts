import type { Handler, Reading, Reply } from '../kernel/handler';
import { type Refusal, refuse } from '../kernel/refusal';
import { loadSkus, toMerchantProduct } from './stored-product';

export async function loadMerchantProduct(
  { db, now }: Reading,
  merchantId: string,
  productId: string,
): Promise<Reply<'getMerchantProduct'> | Refusal<'notFound', undefined>> {
  const product = await db
    .selectFrom('products')
    .selectAll()
    .where((row) => row.and({ id: productId, merchantId }))
    .executeTakeFirst();
  if (!product) return refuse('notFound');
  return toMerchantProduct(product, await loadSkus(db, productId), now);
}

export const getMerchantProduct: Handler<'getMerchantProduct'> = (reading, { productId }) =>
  loadMerchantProduct(reading, reading.caller.merchantId, productId);
