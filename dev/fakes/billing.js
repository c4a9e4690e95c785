// SLOT(account): takes {clock, deviceState, platform}
export function createFakeBilling() {
  return {};
}
