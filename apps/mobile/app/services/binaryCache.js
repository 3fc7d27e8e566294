import { Directory, File, Paths } from 'expo-file-system';

// Files, because AsyncStorage holds only 6 MB on Android.
const getDirectory = () => new Directory(Paths.cache, 'thumbnails');

export async function readCachedBytes(key) {
  const file = new File(getDirectory(), key);
  return file.exists ? file.bytes() : null;
}

export async function writeCachedBytes(key, bytes) {
  getDirectory().create({ idempotent: true });
  new File(getDirectory(), key).write(bytes);
}

export async function clearCachedBytes() {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}
