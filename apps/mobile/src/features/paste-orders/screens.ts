export const pasteOrdersScreens = {};
