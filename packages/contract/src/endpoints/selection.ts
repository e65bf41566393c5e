export const selectionEndpoints = {};
