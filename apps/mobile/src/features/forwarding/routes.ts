export interface ForwardingRoutes {
  /** `atOnce` sends it without a further tap, unless something needs her look first. */
  Forward: { productId: string; atOnce?: boolean };
  ForwardQueue: undefined;
}
