import type { ShippingStage } from '@huoyuan/domain/shipping-stages';

/** What Bulk ship exports for the carrier. Its import takes the numbers of both. */
export type BulkParcels = 'orders' | 'exchanges';

export interface ShippingRoutes {
  MerchantOrders: { stage?: ShippingStage } | undefined;
  MerchantOrder: { orderId: string };
  /** Without ids, it covers every order to ship. */
  PickList: { orderIds?: string[] };
  BulkShip: { parcels: BulkParcels };
}
