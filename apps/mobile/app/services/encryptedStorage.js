import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'base64-js';
import { clearCachedBytes, readCachedBytes, writeCachedBytes } from './binaryCache';
import { logHandledError } from './diagnostics';
import { deleteSecret, readSecret, writeSecret } from './secretStore';
import { createStorageCipher } from './storageCipher';

// The version is that of the entries' format; a new one needs a migration for the draft.
const ENTRY_PREFIX = 'mizalla.v1.';
const TOKEN_SECRET_NAME = 'mizalla.token';

/**
 * Everything that the app keeps on the device. No method rejects for a storage failure: a corrupt
 * entry reads as null, and the app keeps working from memory when the disk is full.
 */
export function createEncryptedStorage() {
  const cipher = createStorageCipher();
  let lastOperation = Promise.resolve();
  let clearCount = 0;

  // Operations run in call order, so that a slow write cannot land after a clear.
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation).catch((error) => {
      logHandledError('Storage operation', error);
      return null;
    });
    return lastOperation;
  }

  async function removeEntries(keptNames) {
    const keptKeys = keptNames.map((name) => ENTRY_PREFIX + name);
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      keys.filter((key) => key.startsWith(ENTRY_PREFIX) && !keptKeys.includes(key)),
    );
  }

  return {
    readToken: () => enqueueOperation(() => readSecret(TOKEN_SECRET_NAME)),
    writeToken: (token) => enqueueOperation(() => writeSecret(TOKEN_SECRET_NAME, token)),

    readEntry: (name) =>
      enqueueOperation(async () => {
        const ciphertext = await AsyncStorage.getItem(ENTRY_PREFIX + name);
        if (ciphertext === null) return null;
        return JSON.parse(
          new TextDecoder().decode(await cipher.decryptBytes(toByteArray(ciphertext))),
        );
      }),

    writeEntry: (name, value) =>
      enqueueOperation(async () => {
        const ciphertext = await cipher.encryptBytes(
          new TextEncoder().encode(JSON.stringify(value)),
        );
        await AsyncStorage.setItem(ENTRY_PREFIX + name, fromByteArray(ciphertext));
      }),

    async readOrFetchBytes(key, fetchBytes) {
      const initialClearCount = clearCount;
      const cachedBytes = await enqueueOperation(async () => {
        const ciphertext = await readCachedBytes(key);
        return ciphertext && cipher.decryptBytes(ciphertext);
      });
      if (cachedBytes) return cachedBytes;

      const bytes = await fetchBytes();
      if (clearCount === initialClearCount) {
        enqueueOperation(async () => writeCachedBytes(key, await cipher.encryptBytes(bytes)));
      }
      return bytes;
    },

    waitForWrites: () => lastOperation,

    clearStorage({ keptEntryNames = [] } = {}) {
      clearCount += 1;
      enqueueOperation(() => deleteSecret(TOKEN_SECRET_NAME));
      enqueueOperation(() => removeEntries(keptEntryNames));
      if (keptEntryNames.length === 0) enqueueOperation(cipher.deleteKey);
      return enqueueOperation(clearCachedBytes);
    },
  };
}
