// SLOT(raceplan)
export const racePlanScreens = {};
