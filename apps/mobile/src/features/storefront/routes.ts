export interface StorefrontRoutes {
  Storefront: undefined;
}
