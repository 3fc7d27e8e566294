// Lets the web app start offline, as the phone app does. It caches the app's own files, never data.
// finish-web-build.mjs prepends self.appShell.

const CACHE_PREFIX = 'mizalla-shell-';
const CACHE_NAME = CACHE_PREFIX + self.appShell.version;
const [PAGE_URL] = self.appShell.urls;

const readCached = (url) => caches.match(url, { cacheName: CACHE_NAME, ignoreVary: true });

async function deleteOutdatedCaches() {
  const names = await caches.keys();
  const outdatedNames = names.filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME,
  );
  await Promise.all(outdatedNames.map((name) => caches.delete(name)));
}

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(CACHE_NAME).then((cache) => cache.addAll(self.appShell.urls)));
});

self.addEventListener('activate', (event) => event.waitUntil(deleteOutdatedCaches()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate') {
    event.respondWith(
      fetch(request).then(
        (response) => (response.status >= 500 ? readCached(PAGE_URL) : response),
        () => readCached(PAGE_URL),
      ),
    );
  } else if (self.appShell.urls.includes(pathname)) {
    event.respondWith(readCached(pathname).then((response) => response ?? fetch(request)));
  }
});
