export const reportsEndpoints = {};
