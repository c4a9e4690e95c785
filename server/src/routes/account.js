// SLOT(account)
export const accountRoutes = [];
