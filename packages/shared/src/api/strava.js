// SLOT(sources)
export const stravaEndpoints = {};
