export interface ShippingRoutes {
  MerchantOrders: undefined;
  MerchantOrder: { orderId: string };
}
