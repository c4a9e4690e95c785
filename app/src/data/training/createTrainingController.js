// SLOT(training): takes the runtime
export function createTrainingController() {
  return {};
}
