export interface PasteOrdersRoutes {
  PasteOrders: { productId?: string };
}
