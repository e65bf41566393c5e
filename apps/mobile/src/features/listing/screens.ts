export const listingScreens = {};
