export const cartScreens = {};
