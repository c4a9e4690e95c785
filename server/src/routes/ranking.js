// SLOT(account)
export const rankingRoutes = [];
