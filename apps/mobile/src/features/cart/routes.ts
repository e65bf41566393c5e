export interface CartRoutes {
  Cart: undefined;
}
