// SLOT(lead)
export const syncEndpoints = {};
