export const returnsEndpoints = {};
