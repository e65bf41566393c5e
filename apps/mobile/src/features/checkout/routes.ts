export interface CheckoutRoutes {
  Pay: { checkoutId: string };
}
