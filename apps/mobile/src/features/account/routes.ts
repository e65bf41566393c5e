export interface AccountRoutes {
  Settings: undefined;
}
