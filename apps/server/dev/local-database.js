import pg from 'pg';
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

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `statement` on the server of `databaseUrl`, from outside that database. */
async function runMaintenanceStatement(databaseUrl, statement) {
  const client = await openSetupConnection(replaceDatabaseName(databaseUrl, 'postgres'));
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
    const quotedName = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    // A cluster that was initialised without a locale defaults to SQL_ASCII.
    await runMaintenanceStatement(
      databaseUrl,
      `create database ${quotedName} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  // WITH (FORCE) fails for a role that is no superuser while an autovacuum worker is connected.
  await runMaintenanceStatement(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = ${pg.escapeLiteral(name)} and usename = current_user`,
  );
  await runMaintenanceStatement(databaseUrl, `drop database ${pg.escapeIdentifier(name)}`);
}
