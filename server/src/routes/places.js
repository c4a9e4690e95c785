// SLOT(account)
export const placesRoutes = [];
