// SLOT(training): takes {clock, deviceState, platform}
export function createFakeNotificationScheduler() {
  return {};
}
