// SLOT(training)
export {};
