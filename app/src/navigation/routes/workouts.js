// SLOT(live)
export const workoutsScreens = {};
