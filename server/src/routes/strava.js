// SLOT(sources)
export const stravaRoutes = [];
