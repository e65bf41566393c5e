import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { releaseUploads } from '../media/keep-uploads';
import { BLANK_PRODUCT } from './create-product';
import { saveSkus } from './save-skus';
import { loadSkus, lockProduct, mediaOf, toMerchantProduct } from './stored-product';

/** Blanks the draft and keeps its row, since SKUs are archived and never deleted. */
export const deleteDraft: Handler<'deleteDraft'> = async (work, { productId }) => {
  const { db, now, caller } = work;
  const product = await lockProduct(db, { id: productId, merchantId: caller.merchantId });
  const skus = await loadSkus(db, productId);
  if (!product || skus.length === 0) return refuse('notFound');
  if (product.status !== 'draft') return refuse('notADraft');

  await saveSkus(work, productId, []);
  await db.updateTable('products').set(BLANK_PRODUCT).where('id', '=', productId).execute();
  await releaseUploads(work, mediaOf(product));
  return toMerchantProduct(product, skus, now);
};
