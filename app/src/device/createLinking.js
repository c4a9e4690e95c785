export function createLinking({nativeLinking, nativeClock, platform}) {
  return {
    openUrl: url => nativeLinking.openURL(url),
    openSettings: () => nativeLinking.openSettings(),
    // iOS has no public link to its storage settings.
    openStorageSettings: () =>
      platform === 'android'
        ? nativeLinking.sendIntent('android.settings.INTERNAL_STORAGE_SETTINGS')
        : nativeLinking.openSettings(),
    // iOS gives a restarted runtime the launch link again.
    getInitialUrl: async () =>
      platform === 'ios' && nativeClock.hasRestarted() ? null : nativeLinking.getInitialURL(),
    subscribeToUrls(listener) {
      const subscription = nativeLinking.addEventListener('url', event => listener(event.url));
      return () => subscription.remove();
    },
  };
}
