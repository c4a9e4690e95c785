// SLOT(training)
export const trainingScreens = {};
