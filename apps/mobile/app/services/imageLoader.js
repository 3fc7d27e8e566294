import { fromByteArray } from 'base64-js';
import { fetchMediaLink } from './mediaService';
import { downloadBytes } from './requestHelpers';

/**
 * Resolves an image source to a URI. With `isCached` the image is stored encrypted under its id, so
 * it outlives its signed link and shows offline. Without it nothing is written to the device.
 */
export async function loadImageUri({ http, storage }, { isCached, url, ...mediaSource }) {
  const fetchUrl = async () => url ?? (await fetchMediaLink(http, mediaSource)).url;
  if (!isCached) return fetchUrl();

  const cacheKey = (url ?? `${mediaSource.mediaId}-${mediaSource.size}`).replace(/\W/g, '');
  const bytes = await storage.readOrFetchBytes(cacheKey, async () =>
    downloadBytes(http, await fetchUrl(), { isPublic: true }),
  );
  // Image decoders detect the format from the bytes, whatever type the URI declares.
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}
