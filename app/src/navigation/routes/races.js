// SLOT(races)
export const racesScreens = {};
