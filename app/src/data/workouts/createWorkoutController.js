// SLOT(live): takes the runtime
export function createWorkoutController() {
  return {};
}
