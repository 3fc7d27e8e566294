import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { unzipSync } from 'fflate';
import which from 'which';
import { populateAccount } from './support/scenarios.js';
import { SERVER_DIRECTORY } from './support/server-process.js';
import { createEnvironment, startServer } from './support/test-server.js';

const manual = await readFile(new URL('../../../docs/backup.md', import.meta.url), 'utf8');
const [backupScript, restoreScript] = manual.match(/(?<=```sh\n)[^`]+/g);

// Maps `npm run admin -- …` to the source, so that this suite needs no build.
const NPM_FUNCTION = 'npm() { node --import ./tools/register.js src/admin.js "${@:4}"; }';

function runScript(script, environment, backupDirectory) {
  return promisify(execFile)('bash', ['-ec', `${NPM_FUNCTION}\n${script}`], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      ...environment.variables,
      FILES_DIRECTORY: environment.storageDirectory,
      BACKUP_DIRECTORY: backupDirectory,
    },
  });
}

const skip = !which.sync('pg_dump', { nothrow: true }) && 'pg_dump is not on PATH';

test(
  'the documented backup restores into an empty database and directory',
  { skip },
  async (testContext) => {
    const source = await createEnvironment(testContext);
    const server = await startServer(source);
    const [owner, reviewer] = [await server.createUser(), await server.createReviewer()];
    const { mediaIds } = await populateAccount(owner, reviewer);
    const backupDirectory = path.join(source.directory, 'backup');
    await runScript(backupScript, source, backupDirectory);

    const { ENCRYPTION_KEYS } = source.variables;
    const target = await createEnvironment(testContext, { variables: { ENCRYPTION_KEYS } });
    await runScript(restoreScript, target, backupDirectory);
    const restoredOwner = owner.switchServer(await startServer(target));

    assert.deepEqual(
      unzipSync(await restoredOwner.getBody('/me/export')),
      unzipSync(await owner.getBody('/me/export')),
    );
    for (const id of mediaIds) {
      assert.deepEqual(
        await restoredOwner.downloadFile(id, '?size=thumb'),
        await owner.downloadFile(id, '?size=thumb'),
      );
    }
  },
);
