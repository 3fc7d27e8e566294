import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ServiceError } from './serviceError';

const EXPORTS_DIRECTORY_NAME = 'exports';

// The cache subdirectories that the Expo modules write their results to.
const PICKER_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

// The system may clear the cache directory between launches.
function openPickedFile(uri) {
  const file = new File(uri);
  if (!file.exists) throw new ServiceError('file_unavailable');
  return file;
}

export const readFileBytes = async (uri) => openPickedFile(uri).bytes();
export const createFormPart = async ({ uri, mimeType }) => ({
  uri: openPickedFile(uri).uri,
  type: mimeType,
  name: 'upload',
});
export const deletePickedFile = (uri) => deleteIfPresent(new File(uri));

export async function deletePickedFiles() {
  PICKER_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
}

export async function deleteExportedFiles() {
  deleteIfPresent(new Directory(Paths.cache, EXPORTS_DIRECTORY_NAME));
}

/** The file stays until the next launch, because the receiving app may read it after the sheet closes. */
export async function exportFile({ bytes, fileName, mimeType }) {
  const file = new File(Paths.cache, EXPORTS_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
