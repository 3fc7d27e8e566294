import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Platform } from 'react-native';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const getRandomBytes = (byteCount) => new Uint8Array(randomBytes(byteCount));

const createKey = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => createKey(randomBytes(32)),
  import: async (text, encoding) => createKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(bytes) {
    // Android's native module accepts only bytes here, although the typings also allow base64.
    if (typeof bytes === 'string')
      throw new TypeError('fromCombined expects bytes, received a string');
    return { combined: Buffer.from(bytes), ivSize: NONCE_BYTES, tagSize: TAG_BYTES };
  },
};

export async function aesEncryptAsync(plaintext, key) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
  const combined = Buffer.concat([
    nonce,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
  return { combined: async () => new Uint8Array(combined) };
}

export async function aesDecryptAsync({ combined }, key) {
  // Android before version 10 returns its whole output buffer.
  const padding = Buffer.alloc(Platform.OS === 'android' ? TAG_BYTES : 0);
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, combined.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(combined.subarray(-TAG_BYTES));
  return new Uint8Array(
    Buffer.concat([
      decipher.update(combined.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
      padding,
    ]),
  );
}
