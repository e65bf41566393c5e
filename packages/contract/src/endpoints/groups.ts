export const groupsEndpoints = {};
