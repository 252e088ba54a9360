// Part of the service worker. A new release's worker takes over while pages of the one before are still open, and
// deletes that release's files, which the server no longer has either. Such a page may yet ask for its gesture parts.
const EARLIER = 'earlier-release';
const loadsLater = ({ url }) => url.includes('/js/web/parts-');

async function keepEarlier() {
  await caches.delete(EARLIER);
  const held = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
  const earlier = await caches.open(EARLIER);
  for (const cache of held)
    for (const request of (await cache.keys()).filter(loadsLater))
      await earlier.put(request, await cache.match(request));
}

const keptOrFetched = async (request) =>
  (await caches.match(request, { ignoreSearch: true, ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(keepEarlier()));
self.addEventListener('fetch', (event) => {
  if (loadsLater(event.request)) event.respondWith(keptOrFetched(event.request));
});
