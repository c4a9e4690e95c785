// SLOT(sources): takes {clock, deviceState, platform}
export function createFakeHealthStore() {
  return {};
}
