// SLOT(live): takes {clock, deviceState, platform}
export function createFakeLocationProvider() {
  return {};
}
