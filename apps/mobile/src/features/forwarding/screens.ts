export const forwardingScreens = {};
