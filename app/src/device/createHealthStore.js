// SLOT(sources): parameters in device/index.js
export function createHealthStore() {
  return {};
}
