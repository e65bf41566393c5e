export const forwardingEndpoints = {};
