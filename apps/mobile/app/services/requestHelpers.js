import { MAX_PAGE_SIZE } from '@mizalla/rules/constants';

export const TRANSFER_TIMEOUT_MS = 180_000;

export async function fetchAllPages(http, url) {
  const items = [];
  let cursor;
  do {
    const page = await http.get(url, { params: { limit: MAX_PAGE_SIZE, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export async function downloadBytes(http, url, options) {
  const buffer = await http.get(url, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    ...options,
  });
  return new Uint8Array(buffer);
}
