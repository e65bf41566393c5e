export const shippingScreens = {};
