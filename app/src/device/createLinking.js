export function createLinking({nativeLinking}) {
  return {
    openUrl: url => nativeLinking.openURL(url),
    openSettings: () => nativeLinking.openSettings(),
    getInitialUrl: () => nativeLinking.getInitialURL(),
    subscribeToUrls(listener) {
      const subscription = nativeLinking.addEventListener('url', event => listener(event.url));
      return () => subscription.remove();
    },
  };
}
