export interface PasteOrdersRoutes {
  PasteOrders: {
    productId?: string;
    /** Opens on the orders that wait, even if there is text in the paste box. */
    showsWaiting?: boolean;
  };
}
