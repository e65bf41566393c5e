import { dealEndsAt } from '@huoyuan/domain/sections';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { loadSkus, toMerchantProduct } from '../listing/stored-product';
import { imagePaths, mediaPath } from '../media/media-paths';
import { selectCards, toCard } from './product-cards';

export const getProduct: Handler<'getProduct'> = async ({ db, now }, { productId }) => {
  const product = await selectCards(db)
    .innerJoin('merchants', 'merchants.id', 'products.merchantId')
    .selectAll('products')
    .select(['remoteFee', 'shopName', 'rating as shopRating'])
    .where('products.id', '=', productId)
    .where('products.status', '=', 'published')
    .executeTakeFirst();
  if (!product) return refuse('notFound');

  const { skus } = toMerchantProduct(product, await loadSkus(db, productId), now);
  return {
    ...product,
    ...toCard(product, now),
    images: product.imageKeys.map(imagePaths),
    videoPath: product.videoKey && mediaPath(product.videoKey),
    remoteFee: product.remoteFee ?? 0,
    skus,
    dealEndsAt: dealEndsAt(product.dealDays, now),
    now,
  };
};
