// Serves the file system stand-in's files, so that an image can load one by its URI.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(`${self.location.origin}/device/`)) {
    event.respondWith(readStoredFile(event.request.url));
  }
});

async function readStoredFile(uri) {
  return (await caches.match(uri)) ?? new Response(null, { status: 404 });
}
