// SLOT(results)
export const resultsScreens = {};
