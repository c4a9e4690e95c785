// SLOT(live)
export const liveScreens = {};
