export interface ReturnsRoutes {
  ReturnsInbox: undefined;
  RequestReturn: { orderId: string };
  Return: { returnId: string };
}
