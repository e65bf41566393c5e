export const checkoutEndpoints = {};
