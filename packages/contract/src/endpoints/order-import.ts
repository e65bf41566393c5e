export const orderImportEndpoints = {};
