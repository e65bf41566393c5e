export interface PasteOrdersRoutes {
  PasteOrders: {
    productId?: string;
    /** Opens on the orders that wait, or her unfinished edit of them, and not on a new paste. */
    showsWaiting?: boolean;
  };
}
