// React Native's URL class parses only http(s), so the custom scheme is matched explicitly.
const APP_LINK_PATTERN = /^ridgepace:\/\/([\w-]+)\/?(?:\?([\w=&.~-]*))?(?:#.*)?$/;

/** Calls `listener(parameters)` for each `ridgepace://<path>?…` link, including the one that launched the app. */
export function subscribeToAppLinks(linking, path, listener) {
  let isSubscribed = true;
  function handleUrl(url) {
    const [, linkPath, query = ''] = url?.match(APP_LINK_PATTERN) ?? [];
    if (isSubscribed && linkPath === path) {
      listener(Object.fromEntries(query.split('&').map(pair => pair.split('='))));
    }
  }
  linking.getInitialUrl().then(handleUrl);
  const unsubscribe = linking.subscribeToUrls(handleUrl);
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
