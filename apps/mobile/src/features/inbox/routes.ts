export interface InboxRoutes {
  Inbox: undefined;
}
