import { ENCRYPTED_COLUMNS } from './encrypted-columns.js';

const BATCH_SIZE = 500;

async function* iterateRows(database, { table, column }) {
  const batchQuery = database(table).select('id', column).orderBy('id').limit(BATCH_SIZE);
  let rows = await batchQuery;
  while (rows.length > 0) {
    yield* rows;
    rows = await batchQuery.clone().where('id', '>', rows.at(-1).id);
  }
}

async function rotateColumn(database, keyring, encryptedColumn) {
  const { table, column } = encryptedColumn;
  let valueCount = 0;
  for await (const row of iterateRows(database, encryptedColumn)) {
    if (row[column] === null || keyring.findKey(row[column]) === keyring.primaryKey) continue;
    const value = keyring.decryptColumn(encryptedColumn, row);
    // Matching the old ciphertext keeps a concurrent edit from being overwritten.
    valueCount += await database(table)
      .where(row)
      .update(keyring.encryptColumn(encryptedColumn, row.id, value));
  }
  return valueCount;
}

/**
 * Re-encrypts every value under the primary key and returns how many changed. Each value commits
 * separately, so an interrupted run resumes when it is started again.
 */
export async function rotateKeys(database, keyring) {
  let valueCount = 0;
  for (const encryptedColumn of Object.values(ENCRYPTED_COLUMNS)) {
    valueCount += await rotateColumn(database, keyring, encryptedColumn);
  }
  return valueCount;
}
