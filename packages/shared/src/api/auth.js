// SLOT(account)
export const authEndpoints = {};
