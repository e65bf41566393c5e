import type { ShippingStage } from '@huoyuan/domain/shipping-stages';

export interface ShippingRoutes {
  MerchantOrders: { stage?: ShippingStage } | undefined;
  MerchantOrder: { orderId: string };
  /** Without ids, it covers every order to ship. */
  PickList: { orderIds?: string[] };
  BulkShip: undefined;
}
