export const logisticsEndpoints = {};
