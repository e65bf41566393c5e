export const addressesScreens = {};
