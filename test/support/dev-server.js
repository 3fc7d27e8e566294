import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import pg from 'pg';
import { createSandbox, REPOSITORY_DIRECTORY, stopProcess } from './processes.js';

export function createInboxReader(inboxUrl) {
  return async (email) =>
    (await fetch(`${inboxUrl}/messages?to=${encodeURIComponent(email)}`)).json();
}

/** Starts the server's dev entry with demo data on its own database. It serves the built web app. */
export async function startDevServer(serverArguments = []) {
  const { env, url, inboxUrl, removeSandbox } = await createSandbox();
  let child;

  async function startProcess() {
    child = fork('dev/main.js', ['--reader', 'stand-in', ...serverArguments], {
      cwd: path.join(REPOSITORY_DIRECTORY, 'apps/server'),
      execArgv: ['--import', './tools/register.js'],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      env,
    });
    const [message] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
    if (message !== 'ready') throw new Error(`The dev server exited with exitCode=${message}`);
  }

  async function setControl(name, body) {
    const response = await fetch(`${inboxUrl}/${name}`, {
      method: 'PUT',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`PUT /${name} answered status=${response.status}`);
  }

  async function grantReviewer(userId) {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client.query("update users set role = 'reviewer' where id = $1", [userId]);
    await client.end();
  }

  await startProcess();
  return {
    url,
    grantReviewer,
    findMessages: createInboxReader(inboxUrl),
    setReaderMode: (mode) => setControl('reader', { mode }),
    setCurrentTime: (now) => setControl('clock', { now }),
    killProcess: () => stopProcess(child, 'SIGKILL'),
    startProcess,
    async stopServer() {
      await stopProcess(child);
      await removeSandbox();
    },
  };
}
