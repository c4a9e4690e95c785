// SLOT(sources)
export const sourcesScreens = {};
