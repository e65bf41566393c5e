export const addressesEndpoints = {};
