import { indexProducts } from '../catalogue/index-products';
import { anyOf } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { everyone } from '../kernel/topics';
import type { Work } from '../kernel/work';
import { loadMerchantProduct } from './get-merchant-product';
import { publishingObstacle } from './publishing-rules';
import { holdShop } from './shop';
import { loadSkus, lockProduct, toMerchantProduct } from './stored-product';

export const publishProduct: Handler<'publishProduct'> = async (work, { productId }) => {
  const { db, now, caller } = work;
  const shop = await holdShop(db, caller.merchantId);
  const product = await lockProduct(db, { id: productId, merchantId: caller.merchantId });
  if (!product) return refuse('notFound');

  const skus = await loadSkus(db, productId);
  const obstacle = publishingObstacle({ shop, product, skus }, now);
  if (obstacle) return obstacle;

  // A product is a new arrival once: publishing it again does not lift it to the top of the feed.
  const onSale = { status: 'published', publishedAt: product.publishedAt ?? now } as const;
  await db.updateTable('products').set(onSale).where('id', '=', productId).execute();
  await indexProducts(db, [productId]);
  if (!product.publishedAt) work.publish(everyone, { type: 'productPublished', productId });
  return toMerchantProduct({ ...product, ...onSale }, skus, now);
};

export const unpublishProduct: Handler<'unpublishProduct'> = async (work, { productId }) => {
  const product = await lockProduct(work.db, { id: productId, merchantId: work.caller.merchantId });
  if (!product) return refuse('notFound');
  await takeOffSale(work, [productId]);
  return loadMerchantProduct(work, product.merchantId, productId);
};

/** Unpublishes those of some locked products that are on sale. Drafts stay drafts. */
export async function takeOffSale({ db }: Work, productIds: string[]): Promise<void> {
  await db
    .updateTable('products')
    .set({ status: 'unpublished' })
    .where('id', '=', anyOf(productIds))
    .where('status', '=', 'published')
    .execute();
  await indexProducts(db, productIds);
}
