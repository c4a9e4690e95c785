// SLOT(account)
export const authRoutes = [];
