import type { Shop } from '@huoyuan/contract/endpoints/listing';
import { type PriceFault, priceFault, PRICE_FAULTS } from '@huoyuan/domain/price-rules';
import { priceTermsOf } from '@huoyuan/domain/sections';
import { supplierContactIn, supplierContactInVariant } from '@huoyuan/domain/supplier-contact';
import type { RefusalOf } from '../kernel/handler';
import { type Refusal, refuse } from '../kernel/refusal';
import type { StoredProduct, StoredSku } from './stored-product';

interface Listing {
  shop: Shop;
  product: StoredProduct;
  skus: StoredSku[];
}

type Obstacle = RefusalOf<'publishProduct'> | null;

/** What keeps a product from being on sale as it stands. */
export function publishingObstacle(listing: Listing, now: Date): Obstacle {
  if (listing.shop.isSuspended) return refuse('shopSuspended');
  if (listing.product.takenDownAt) return refuse('takenDown');
  return brokenPriceRule(listing, now) ?? revealedSupplier(listing) ?? missingPart(listing);
}

/** The first rule that is broken, with every SKU that breaks it. */
export function brokenPriceRule(
  { product, skus }: Omit<Listing, 'shop'>,
  now: Date,
): Refusal<PriceFault, { skus: { skuId: string; variant: string }[] }> | null {
  const terms = priceTermsOf(product, now);
  for (const fault of PRICE_FAULTS) {
    const offending = skus.filter((sku) => priceFault(sku, terms) === fault);
    if (offending.length > 0) {
      return refuse(fault, { skus: offending.map(({ id, variant }) => ({ skuId: id, variant })) });
    }
  }
  return null;
}

function revealedSupplier({ shop: { shopName }, product, skus }: Listing): Obstacle {
  const title = supplierContactIn(product.title, shopName);
  const offending = skus.flatMap(({ id, variant, attrs }) => {
    const kind = supplierContactInVariant(attrs, shopName);
    return kind ? [{ skuId: id, variant, kind }] : [];
  });
  if (!title && offending.length === 0) return null;
  return refuse('revealsSupplier', { title, skus: offending });
}

function missingPart({ shop, product }: Listing): Obstacle {
  if (product.imageKeys.length === 0) return refuse('imageMissing');
  if (!shop.returnAddress) return refuse('returnAddressMissing');
  const needsFee = product.freeShipExcludedRegions.length > 0;
  return needsFee && shop.remoteFee === null ? refuse('remoteFeeMissing') : null;
}
