const CACHE_NAME = 'mizalla-thumbnails';

export async function readCachedBytes(key) {
  const response = await caches.match(`/${key}`, { cacheName: CACHE_NAME });
  return response ? new Uint8Array(await response.arrayBuffer()) : null;
}

export async function writeCachedBytes(key, bytes) {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${key}`, new Response(bytes));
}

export async function clearCachedBytes() {
  await caches.delete(CACHE_NAME);
}
