import { createHmac, createSecretKey, hkdfSync, timingSafeEqual } from 'node:crypto';
import { decryptBytes, encryptBytes, KEY_BYTES } from './cipher.js';

export function getKeyPrefix(keyId) {
  return Buffer.from(`${keyId}:`);
}

function deriveKey(secret, purpose) {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES));
}

function computeHmac({ hmacKey }, purpose, text) {
  return createHmac('sha256', hmacKey).update(`${purpose}:${text}`).digest();
}

/** The keys of ENCRYPTION_KEYS: the first one writes, and all of them read. */
export class Keyring {
  /** @param {{id: string, secret: Buffer}[]} masterKeys */
  constructor(masterKeys) {
    this.keys = masterKeys.map(({ id, secret }) => ({
      id,
      prefix: getKeyPrefix(id),
      cipherKey: createSecretKey(deriveKey(secret, 'cipher')),
      hmacKey: createSecretKey(deriveKey(secret, 'hmac')),
      fingerprint: deriveKey(secret, 'fingerprint'),
    }));
    this.primaryKey = this.keys[0];
  }

  /**
   * Returns the column values that store `value` as JSON, with its blind index if it has one. The
   * ciphertext starts with the key id and is bound to its table, column and row.
   */
  encryptColumn({ table, column, blindIndex }, rowId, value) {
    const { prefix, cipherKey } = this.primaryKey;
    const ciphertext = encryptBytes(
      cipherKey,
      JSON.stringify(value),
      `${table}.${column}:${rowId}`,
    );
    const columns = { [column]: Buffer.concat([prefix, ciphertext]) };
    if (blindIndex) {
      columns[blindIndex.column] = this.computeHash(blindIndex.column, blindIndex.getText(value));
    }
    return columns;
  }

  decryptColumn({ table, column }, row) {
    const stored = row[column];
    if (stored === null) return null;
    const key = this.findKey(stored);
    if (!key) throw new Error(`ENCRYPTION_KEYS lacks the key of ${table}.${column} in ${row.id}`);
    const ciphertext = stored.subarray(key.prefix.length);
    return JSON.parse(decryptBytes(key.cipherKey, ciphertext, `${table}.${column}:${row.id}`));
  }

  /** Returns the key that encrypted the column value `stored`. */
  findKey(stored) {
    return this.keys.find(({ prefix }) => prefix.equals(stored.subarray(0, prefix.length)));
  }

  /** Returns every value that the column's blind index may hold for `text`, one per key. */
  computeSearchHashes({ blindIndex }, text) {
    return this.computeAllHashes(blindIndex.column, text);
  }

  computeHash(purpose, text) {
    return computeHmac(this.primaryKey, purpose, text);
  }

  computeAllHashes(purpose, text) {
    return this.keys.map((key) => computeHmac(key, purpose, text));
  }

  verifyHash(purpose, text, hash) {
    return this.computeAllHashes(purpose, text).some((expected) => timingSafeEqual(expected, hash));
  }
}
