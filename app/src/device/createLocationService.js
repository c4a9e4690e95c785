const SERVICE_ID = 'recording';
const ANDROID_10 = 29;
const TASK_END_DELAY_MS = 500;

/**
 * Android's location foreground service. Notifee does not notice when the system stops it. It then
 * starts the service without promoting it, which crashes the app, unless the service type has changed.
 */
export function createLocationService({notifeeModule, appState, apiLevel}) {
  const {default: notifee, AndroidForegroundServiceType, AndroidImportance} = notifeeModule;
  // Equivalent, because the manifest declares only `location`. Each start takes the other one.
  const serviceTypes = [
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MANIFEST,
  ];
  let resolveTask = null;
  // The pending task keeps JavaScript timers running while the activity is paused.
  notifee.registerForegroundService(() => new Promise(resolve => (resolveTask = resolve)));

  function endTask() {
    resolveTask?.();
    resolveTask = null;
  }

  return {
    /** Resolves to false in the background, where Android 14 would end the app for the attempt. */
    async startService({channelName, title, body}) {
      // There are no service types before Android 10, so only the end of its task resets Notifee.
      if (apiLevel < ANDROID_10 && resolveTask) {
        if ((await notifee.getDisplayedNotifications()).some(({id}) => id === SERVICE_ID))
          return true;
        endTask();
        await new Promise(resolve => setTimeout(resolve, TASK_END_DELAY_MS));
      }
      const channelId = await notifee.createChannel({
        id: SERVICE_ID,
        name: channelName,
        importance: AndroidImportance.LOW,
      });
      if (appState.currentState === 'background') return false;
      await notifee.displayNotification({
        id: SERVICE_ID,
        title,
        body,
        android: {
          channelId,
          asForegroundService: true,
          foregroundServiceTypes: [serviceTypes[0]],
          ongoing: true,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
      });
      serviceTypes.reverse();
      return true;
    },

    async stopService() {
      await notifee.stopForegroundService();
      endTask();
    },
  };
}
