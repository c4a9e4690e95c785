// A browser cannot open ridgepace:// links, so the dev server's APP_LINK_PREFIX points to this page.
const appLink = `ridgepace://${location.hash.slice(1)}`;
document.querySelector('a').href = appLink;
new BroadcastChannel('appLinks').postMessage(appLink);
setTimeout(() => window.close(), 500);
