// SLOT(account)
export const rankingEndpoints = {};
