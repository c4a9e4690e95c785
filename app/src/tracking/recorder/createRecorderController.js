// SLOT(live): takes the runtime
export function createRecorderController() {
  return {};
}
