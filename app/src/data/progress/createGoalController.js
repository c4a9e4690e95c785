// SLOT(results): takes the runtime
export function createGoalController() {
  return {};
}
