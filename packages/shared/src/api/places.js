// SLOT(account)
export const placesEndpoints = {};
