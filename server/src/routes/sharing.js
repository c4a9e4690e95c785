// SLOT(sharing)
export const sharingRoutes = [];
