// Android and iOS begin to refuse writes well before the last byte.
const MIN_FREE_BYTES = 200e6;

/** A system dialog appears once or twice only; after that the phone's settings are the way. */
const definePermissionCheck = serviceName => ({
  readStatus: services => services[serviceName].getPermission(),
  async requestChange(services) {
    const previous = await services[serviceName].getPermission();
    const permission = await services[serviceName].requestPermission();
    if (permission !== 'granted' && permission === previous) await services.linking.openSettings();
  },
});

/** What a recording needs from the phone. `readStatus` resolves to 'granted' if nothing is missing. */
export const DEVICE_CHECKS = {
  location: definePermissionCheck('locationProvider'),
  notifications: definePermissionCheck('notificationScheduler'),
  battery: {
    readStatus: async ({batterySettings}) =>
      (await batterySettings.isOptimized()) ? 'restricted' : 'granted',
    requestChange: ({batterySettings}) => batterySettings.openSettings(),
  },
  storage: {
    readStatus: async ({storageReserve}) =>
      (await storageReserve.getFreeBytes()) < MIN_FREE_BYTES ? 'low' : 'granted',
    requestChange: ({linking}) => linking.openStorageSettings(),
  },
};
