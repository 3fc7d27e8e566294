import { OperatorError } from '../operator-error.js';

/**
 * Checks that `keyring` holds every key that has written to this database, then records its primary
 * key. With a wrong key, address lookups would miss and every user would get an empty account.
 */
export function registerKeys(database, keyring) {
  return database.transaction(async (transaction) => {
    await transaction.raw('lock table encryption_keys in exclusive mode');
    for (const { id, fingerprint } of await transaction('encryption_keys')) {
      const key = keyring.keys.find((candidate) => candidate.id === id);
      if (!key?.fingerprint.equals(fingerprint)) {
        throw new OperatorError(
          `ENCRYPTION_KEYS must include the original key "${id}" until rotate-keys has replaced it.`,
        );
      }
    }
    const { id, fingerprint } = keyring.primaryKey;
    await transaction('encryption_keys').insert({ id, fingerprint }).onConflict().ignore();
  });
}

export function unregisterOldKeys(database, keyring) {
  return database('encryption_keys').whereNot({ id: keyring.primaryKey.id }).delete();
}
