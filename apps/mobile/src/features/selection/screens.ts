export const selectionScreens = {};
