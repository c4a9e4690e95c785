// SLOT(lead)
export const syncRoutes = [];
