// Keeps the app's own files, so that it opens at once and offline. It never sees or stores the API's answers.
const { version, files } = self.build;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(version)
      .then((cache) => cache.addAll(files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  // The build before this one stays, for pages that are still running it.
  const dropOldBuilds = async () => {
    const earlier = (await caches.keys()).filter((name) => name !== version);
    await Promise.all(earlier.slice(0, -1).map((name) => caches.delete(name)));
  };
  event.waitUntil(dropOldBuilds().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.origin || /^\/api(\/|$)/.test(pathname)) return;

  const path = request.mode === 'navigate' && !files.includes(pathname) ? '/index.html' : pathname;
  const from = { ignoreVary: true, ...(files.includes(path) && { cacheName: version }) };
  event.respondWith(caches.match(path, from).then((kept) => kept ?? fetch(request)));
});
