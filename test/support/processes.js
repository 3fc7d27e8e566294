import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../apps/server/dev/local-database.js';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

/** Resolves to null when nothing listens at `url`. */
export const fetchStatus = (url) =>
  fetch(url).then(
    ({ status }) => status,
    () => null,
  );

export async function stopProcess(child, signal = 'SIGTERM') {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}

/** Creates an empty database and storage directory, and the settings that point a server at them. */
export async function createSandbox() {
  const databaseName = `mizalla_browser_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    databaseName,
  );
  await createDatabaseIfMissing(databaseUrl);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'mizalla-'));
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    STORAGE_URL: pathToFileURL(storageDirectory).href,
    PORT: await findFreePort(),
    INBOX_PORT: await findFreePort(),
  };
  return {
    env,
    url: `http://127.0.0.1:${env.PORT}`,
    inboxUrl: `http://127.0.0.1:${env.INBOX_PORT}`,
    async removeSandbox() {
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true });
    },
  };
}
