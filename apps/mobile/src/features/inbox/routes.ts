export interface InboxRoutes {
  Inbox: undefined;
  /** Lists the subjects of a notice that has several. */
  Notice: { noticeId: string };
}
