export interface CatalogueRoutes {
  Home: undefined;
  Product: { productId: string };
  Search: undefined;
}
