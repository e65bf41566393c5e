import { GoLiveScreen } from './go-live/go-live-screen';
import { LiveListScreen } from './live-list-screen';
import { LiveRoomScreen } from './room/live-room-screen';

export const liveScreens = {
  LiveList: LiveListScreen,
  LiveRoom: LiveRoomScreen,
  GoLive: GoLiveScreen,
};
