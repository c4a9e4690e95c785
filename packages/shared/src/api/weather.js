// SLOT(sharing)
export const weatherEndpoints = {};
