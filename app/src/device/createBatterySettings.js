/** Android's limits on background work. On iOS, Notifee reports none. */
export function createBatterySettings({notifeeModule: {default: notifee}}) {
  return {
    isOptimized: () => notifee.isBatteryOptimizationEnabled(),
    openSettings: () => notifee.openBatteryOptimizationSettings(),
    /** Some makers add a power manager of their own, whose state cannot be read. */
    hasVendorSettings: async () => Boolean((await notifee.getPowerManagerInfo()).activity),
    openVendorSettings: () => notifee.openPowerManagerSettings(),
  };
}
