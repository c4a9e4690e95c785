// SLOT(races): parameters in device/index.js
export function createFilePicker() {
  return {};
}
