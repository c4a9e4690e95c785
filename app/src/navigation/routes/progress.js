// SLOT(results)
export const progressScreens = {};
