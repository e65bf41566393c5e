export interface GroupsRoutes {
  GroupMall: undefined;
  StartGroup: { productId: string };
  Group: { groupId: string };
  JoinGroup: { groupId: string; addressId: string };
}
