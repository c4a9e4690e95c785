// SLOT(sharing)
export const sharingEndpoints = {};
