// SLOT(training)
export const trainingRecordTypes = {};
