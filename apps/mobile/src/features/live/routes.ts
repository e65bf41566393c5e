export interface LiveRoutes {
  LiveList: undefined;
  GoLive: undefined;
}
