// The follower page's service worker. It holds the page's files, and none of a race's data.
const PAGE_PATH = '/follow';
const CACHE_NAME = `follow:${self.assetPaths.join()}`;
// A weak signal can leave a request unanswered for minutes.
const NETWORK_TIMEOUT_MS = 2500;

const readCache = path => caches.match(path, {cacheName: CACHE_NAME, ignoreVary: true});

async function fillCache() {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll([PAGE_PATH, ...self.assetPaths]);
  await self.skipWaiting();
}

async function deleteOtherCaches() {
  const otherNames = (await caches.keys()).filter(name => name !== CACHE_NAME);
  await Promise.all(otherNames.map(name => caches.delete(name)));
}

async function loadPage(request) {
  const cachedPage = await readCache(PAGE_PATH);
  if (!cachedPage) return fetch(request);
  const response = await Promise.race([
    fetch(request).catch(() => null),
    new Promise(resolve => setTimeout(resolve, NETWORK_TIMEOUT_MS)),
  ]);
  return response?.ok ? response : cachedPage;
}

const loadAsset = async request => (await readCache(request.url)) ?? fetch(request);

self.addEventListener('install', event => event.waitUntil(fillCache()));
self.addEventListener('activate', event => event.waitUntil(deleteOtherCaches()));
self.addEventListener('fetch', event => {
  const {pathname} = new URL(event.request.url);
  if (pathname === PAGE_PATH) event.respondWith(loadPage(event.request));
  else if (self.assetPaths.includes(pathname)) event.respondWith(loadAsset(event.request));
});
