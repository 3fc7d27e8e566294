import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import knex from 'knex';
import pg from 'pg';
import { registerKeys } from '../encryption/key-registry.js';
import { Keyring } from '../encryption/keyring.js';
import { OperatorError } from '../operator-error.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 10_000;

/** Opens a connection with no statement timeout, for work that runs before the server starts. */
export async function openSetupConnection(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    await client.end();
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      { cause: error },
    );
  }
  return client;
}

/** Migrates the schema and checks the encryption keys against the stored data. */
export async function prepareDatabase({ databaseUrl, encryptionKeys }) {
  const lockClient = await openSetupConnection(databaseUrl);
  const database = knex({ client: 'pg', connection: { connectionString: databaseUrl } });
  try {
    // Instances that start together would race to create the migration tables.
    await lockClient.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({ connectionString: databaseUrl });
    await database.migrate.latest({ directory: MIGRATIONS_DIRECTORY });
    await registerKeys(database, new Keyring(encryptionKeys));
  } finally {
    await Promise.all([database.destroy(), lockClient.end()]);
  }
}
