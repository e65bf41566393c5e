import type { MerchantProduct } from '@huoyuan/contract/endpoints/listing';

export interface ListingRoutes {
  MerchantProducts: undefined;
  ProductEditor: {
    productId: string;
    /** A new product is filled in after this one, and becomes a draft once she changes something. */
    model?: MerchantProduct;
  };
  ShopSettings: undefined;
}
