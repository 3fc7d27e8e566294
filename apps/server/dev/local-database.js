import { addDefaultRole } from '../src/common/database/connection.js';
import { openSetupConnection } from '../src/common/database/prepare-database.js';
import { OperatorError } from '../src/common/operator-error.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/mizalla_dev';

const UNDEFINED_DATABASE = '3D000';

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(addDefaultRole(databaseUrl));
  url.pathname = databaseName;
  return url.href;
}

/**
 * Runs `buildStatement(quotedName)` for the database of `databaseUrl`, from
 * outside that database.
 */
async function runDatabaseStatement(databaseUrl, buildStatement) {
  const client = await openSetupConnection(replaceDatabaseName(databaseUrl, 'postgres'));
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const statement = buildStatement(client.escapeIdentifier(databaseName));
  try {
    await client.query(statement);
  } catch (error) {
    throw new OperatorError(`Cannot ${statement} with DATABASE_URL: ${error.message}`);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    const client = await openSetupConnection(databaseUrl);
    await client.end();
  } catch (error) {
    if (error.cause?.code !== UNDEFINED_DATABASE) throw error;
    // A cluster that was initialised without a locale defaults to SQL_ASCII.
    await runDatabaseStatement(
      databaseUrl,
      (name) => `create database ${name} template template0 encoding 'UTF8'`,
    );
  }
}

export function dropDatabase(databaseUrl) {
  return runDatabaseStatement(databaseUrl, (name) => `drop database ${name} with (force)`);
}
