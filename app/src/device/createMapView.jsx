// SLOT(live): parameters in device/index.js
export function createMapView() {
  return {};
}
