export interface LiveRoutes {
  LiveList: undefined;
  LiveRoom: { sessionId: string };
  GoLive: undefined;
}
