// SLOT(training): parameters in device/index.js
export function createNotificationScheduler() {
  return {};
}
