export interface LogisticsRoutes {
  /** Without `parcelId`, which names an exchange, it shares the order's own parcel. */
  ShareLogistics: { orderId: string; parcelId?: string };
}
