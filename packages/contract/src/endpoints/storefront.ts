export const storefrontEndpoints = {};
