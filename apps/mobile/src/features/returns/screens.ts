import { ReturnScreen } from './detail/return-screen';
import { ReturnsInboxScreen } from './inbox/returns-inbox-screen';
import { RequestReturnScreen } from './request/request-return-screen';

export const returnsScreens = {
  ReturnsInbox: ReturnsInboxScreen,
  RequestReturn: RequestReturnScreen,
  Return: ReturnScreen,
};
