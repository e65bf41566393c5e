import { InboxScreen } from './inbox-screen';
import { NoticeScreen } from './notice-screen';

export const inboxScreens = { Inbox: InboxScreen, Notice: NoticeScreen };
