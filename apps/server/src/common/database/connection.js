import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import knex from 'knex';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 8000;
const POOL_IDLE_TIMEOUT_MS = 8000;
export const SOCKET_TIMEOUT_MS = 10_000;

// pg parses DATE as local midnight, which shifts the day in other time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

/** Defaults the role to the operating system's user, as psql does. pg alone relies on $USER. */
export function addDefaultRole(databaseUrl) {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has('user')) return databaseUrl;
  url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  return url.href;
}

// pg's query_timeout would return a connection to the pool with its transaction still open.
function createSocketWithTimeout(timeoutMs) {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy());
}

export function createConnectionOptions(databaseUrl, socketTimeoutMs = SOCKET_TIMEOUT_MS) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: SOCKET_TIMEOUT_MS,
    stream: () => createSocketWithTimeout(socketTimeoutMs),
  };
}

export function createDatabase({ databaseUrl, databasePoolSize }, logger) {
  const logWarning = (message) => logger.warn(String(message));
  return knex({
    client: 'pg',
    connection: createConnectionOptions(databaseUrl),
    pool: { min: 0, max: databasePoolSize, idleTimeoutMillis: POOL_IDLE_TIMEOUT_MS },
    acquireConnectionTimeout: CONNECT_TIMEOUT_MS,
    compileSqlOnError: false,
    log: { warn: logWarning, error: logWarning },
  });
}
