// SLOT(live): takes the runtime
export function createLiveRaceController() {
  return {};
}
