import { GroupMallScreen } from './group-mall-screen';
import { GroupScreen } from './group-screen';
import { JoinGroupScreen } from './join-group-screen';
import { StartGroupScreen } from './start-group-screen';

export const groupsScreens = {
  GroupMall: GroupMallScreen,
  StartGroup: StartGroupScreen,
  Group: GroupScreen,
  JoinGroup: JoinGroupScreen,
};
