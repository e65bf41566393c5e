export interface OrdersRoutes {
  Orders: undefined;
  Order: { orderId: string };
  CorrectAddress: { orderId: string };
}
