export const shippingEndpoints = {};
