export const groupsScreens = {};
