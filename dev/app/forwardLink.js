// A browser cannot open ridgepace:// links, so the dev server's APP_LINK_PREFIX points to this page.
new BroadcastChannel('appLinks').postMessage(`ridgepace://${location.hash.slice(1)}`);
setTimeout(() => window.close(), 500);
