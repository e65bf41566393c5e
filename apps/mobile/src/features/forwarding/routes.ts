export interface ForwardingRoutes {
  Forward: { productId: string };
  ForwardQueue: undefined;
}
