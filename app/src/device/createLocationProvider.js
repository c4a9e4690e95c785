// SLOT(live): parameters in device/index.js
export function createLocationProvider() {
  return {};
}
