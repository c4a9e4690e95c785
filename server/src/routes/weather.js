// SLOT(sharing)
export const weatherRoutes = [];
