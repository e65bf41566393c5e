export const returnsScreens = {};
