export interface ListingRoutes {
  MerchantProducts: undefined;
  ShopSettings: undefined;
}
