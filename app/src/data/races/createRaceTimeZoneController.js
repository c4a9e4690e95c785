// SLOT(races): takes the runtime
export function createRaceTimeZoneController() {
  return {};
}
