export interface ListingRoutes {
  MerchantProducts: undefined;
  ProductEditor: { productId: string };
  ShopSettings: undefined;
}
