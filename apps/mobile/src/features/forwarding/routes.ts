export interface ForwardingRoutes {
  Forward: { productIds: string[] };
}
