import { OperatorError } from '../operator-error.js';
import { ENCRYPTED_COLUMNS } from './encrypted-columns.js';
import { getKeyPrefix } from './keyring.js';

async function isKeyInUse(database, keyId) {
  const prefix = getKeyPrefix(keyId);
  for (const { table, column } of Object.values(ENCRYPTED_COLUMNS)) {
    const query = database(table).whereRaw('substr(??, 1, ?) = ?', [column, prefix.length, prefix]);
    if (await query.first('id')) return true;
  }
  return false;
}

/**
 * Records the primary key, and deletes a recorded key that `keyring` lacks unless a value needs
 * it. With a wrong key, address lookups would miss and every user would get an empty account.
 */
export async function registerKeys(database, keyring) {
  for (const { id, fingerprint } of await database('encryption_keys')) {
    if (keyring.keys.some((key) => key.id === id && key.fingerprint.equals(fingerprint))) continue;
    if (await isKeyInUse(database, id)) {
      throw new OperatorError(
        `ENCRYPTION_KEYS must include the original key "${id}" until rotate-keys has replaced it.`,
      );
    }
    await database('encryption_keys').where({ id }).delete();
  }
  const { id, fingerprint } = keyring.primaryKey;
  await database('encryption_keys').insert({ id, fingerprint }).onConflict().ignore();
}
