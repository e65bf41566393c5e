export interface CheckoutRoutes {
  /** Quotes the cart, or as much of it as one checkout holds. */
  Checkout: undefined;
  /** With `hasNext`, the rest of the cart is offered once this part is paid. */
  Pay: { checkoutId: string; hasNext?: boolean };
}
