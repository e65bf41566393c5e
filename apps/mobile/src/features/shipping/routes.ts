export interface ShippingRoutes {
  MerchantOrders: undefined;
  MerchantOrder: { orderId: string };
  /** Without ids, it covers every order to ship. */
  PickList: { orderIds?: string[] };
  BulkShip: undefined;
}
