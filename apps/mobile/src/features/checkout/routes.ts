export interface CheckoutRoutes {
  /** Quotes the cart, or as much of it as one checkout holds. */
  Checkout: undefined;
  Pay: {
    checkoutId: string;
    /** She has just agreed to the total, so the provider opens without a further tap. */
    atOnce?: boolean;
    /** The rest of the cart is offered once this part is paid. */
    hasNext?: boolean;
  };
}
