import { indexProducts } from '../catalogue/index-products';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { keepUploads, releaseUploads } from '../media/keep-uploads';
import { productFolder } from '../media/media-paths';
import { publishingObstacle } from './publishing-rules';
import { saveSkus } from './save-skus';
import { holdShop } from './shop';
import {
  loadSkus,
  lockProduct,
  mediaOf,
  type StoredProduct,
  toMerchantProduct,
} from './stored-product';

export const saveProduct: Handler<'saveProduct'> = async (work, input) => {
  const { db, now, caller } = work;
  const { productId, skus: skuInputs, ...fields } = input;
  const shop = await holdShop(db, caller.merchantId);
  const before = await lockProduct(db, { id: productId, merchantId: caller.merchantId });
  if (!before) return refuse('notFound');
  const product = { ...before, ...fields };

  const refused =
    (await keepUploads(work, productFolder(productId), mediaOf(product))) ??
    (await saveSkus(work, productId, skuInputs));
  if (refused) return refused;

  const skus = await loadSkus(db, productId);
  const obstacle =
    product.status === 'published' && publishingObstacle({ shop, product, skus }, now);
  if (obstacle) return obstacle;

  await db.updateTable('products').set(fields).where('id', '=', productId).execute();
  await releaseUploads(work, droppedMedia(before, product));
  await indexProducts(db, [productId]);
  return toMerchantProduct(product, skus, now);
};

/** The images of a product that has been on sale stay for good, because orders show them. */
function droppedMedia(before: StoredProduct, after: StoredProduct): string[] {
  const kept = [...mediaOf(after), ...(before.publishedAt ? before.imageKeys : [])];
  return mediaOf(before).filter((key) => !kept.includes(key));
}
