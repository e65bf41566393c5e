export const listingEndpoints = {};
