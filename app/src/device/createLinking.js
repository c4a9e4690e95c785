export function createLinking({nativeLinking, platform}) {
  return {
    openUrl: url => nativeLinking.openURL(url),
    openSettings: () => nativeLinking.openSettings(),
    // iOS has no public link to its storage settings.
    openStorageSettings: () =>
      platform === 'android'
        ? nativeLinking.sendIntent('android.settings.INTERNAL_STORAGE_SETTINGS')
        : nativeLinking.openSettings(),
    getInitialUrl: () => nativeLinking.getInitialURL(),
    subscribeToUrls(listener) {
      const subscription = nativeLinking.addEventListener('url', event => listener(event.url));
      return () => subscription.remove();
    },
  };
}
