import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { deleteSecret, readSecret, writeSecret } from './secretStore';

const KEY_SECRET_NAME = 'mizalla.storageKey';

async function loadOrCreateKey() {
  const encodedKey = await readSecret(KEY_SECRET_NAME);
  if (/^[0-9a-f]{64}$/i.test(encodedKey)) return AESEncryptionKey.import(encodedKey, 'hex');
  const key = await AESEncryptionKey.generate();
  await writeSecret(KEY_SECRET_NAME, await key.encoded('hex'));
  return key;
}

/** AES-256-GCM under a key held in the secure store. Callers must not overlap calls. */
export function createStorageCipher() {
  let key = null;
  return {
    async encryptBytes(bytes) {
      key ??= await loadOrCreateKey();
      return (await aesEncryptAsync(bytes, key)).combined();
    },
    async decryptBytes(bytes) {
      key ??= await loadOrCreateKey();
      const sealedData = AESSealedData.fromCombined(bytes);
      const plaintext = await aesDecryptAsync(sealedData, key);
      // Before Android 10, the result is padded with one zero byte for each byte of the tag.
      return plaintext.subarray(0, bytes.length - sealedData.ivSize - sealedData.tagSize);
    },
    async deleteKey() {
      key = null;
      await deleteSecret(KEY_SECRET_NAME);
    },
  };
}
