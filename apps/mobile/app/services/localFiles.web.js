import { ServiceError } from './serviceError';

// Files are object URLs here: nothing is written to disk, and none survives a reload.
const pickedFileUris = new Set();
const exportedFileUris = [];

async function readBlob(uri) {
  pickedFileUris.add(uri);
  const response = await fetch(uri).catch(() => null);
  if (!response) throw new ServiceError('file_unavailable');
  return response.blob();
}

export const readFileBytes = async (uri) =>
  new Uint8Array(await (await readBlob(uri)).arrayBuffer());
export const createFormPart = async ({ uri, mimeType }) =>
  new File([await readBlob(uri)], 'upload', { type: mimeType });

export function deletePickedFile(uri) {
  URL.revokeObjectURL(uri);
  pickedFileUris.delete(uri);
}

export async function deletePickedFiles() {
  pickedFileUris.forEach(deletePickedFile);
}

export async function deleteExportedFiles() {
  exportedFileUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
}

export async function exportFile({ bytes, fileName, mimeType }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  exportedFileUris.push(href);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
