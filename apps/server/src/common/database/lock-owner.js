import { requireFound } from '../http/api-error.js';

/**
 * Runs `callback(transaction, owner)` with the owner's row locked. Every change to a user's records
 * starts here, so those changes are serialised and cannot deadlock or outlive the account.
 */
export function runWithOwnerLock(database, ownerId, callback) {
  return database.transaction(async (transaction) => {
    // FOR UPDATE would also block foreign keys, such as a reviewer's id on another's application.
    const owner = await transaction('users').where({ id: ownerId }).forNoKeyUpdate().first();
    return callback(transaction, requireFound(owner));
  });
}
