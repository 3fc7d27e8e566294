import { access, constants, mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../common/operator-error.js';

const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

async function syncDirectory(directory) {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** @returns {Promise<import('../common/injection-tokens.js').FileStore>} */
export async function createDiskFileStore(rootDirectory) {
  try {
    await mkdir(rootDirectory, DIRECTORY_OPTIONS);
    await access(rootDirectory, constants.W_OK);
  } catch (error) {
    throw new OperatorError(`Cannot write to the directory of STORAGE_URL: ${error.message}`);
  }

  // Keys start with random hex digits, which spread the files over 256 directories.
  const getFilePath = (key) => path.join(rootDirectory, key.slice(0, 2), key);
  const getTemporaryPath = (key) => `${getFilePath(key)}.tmp`;

  return {
    async putFile(key, bytes) {
      const directory = path.dirname(getFilePath(key));
      await mkdir(directory, DIRECTORY_OPTIONS);
      await writeFile(getTemporaryPath(key), bytes, { flush: true, mode: 0o600 });
      await rename(getTemporaryPath(key), getFilePath(key));
      await syncDirectory(directory);
    },

    getFile(key) {
      return readFile(getFilePath(key));
    },

    async deleteFile(key) {
      await rm(getTemporaryPath(key), { force: true });
      await rm(getFilePath(key), { force: true });
    },
  };
}
