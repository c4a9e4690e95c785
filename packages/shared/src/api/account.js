// SLOT(account)
export const accountEndpoints = {};
