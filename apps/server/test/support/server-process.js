import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { open, readFile } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { waitUntil } from './wait-until.js';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** The node arguments that run the output of `npm run build`. */
export const BUILD_ARGUMENTS = [path.join(SERVER_DIRECTORY, 'dist/main.js')];

/** The node arguments that run a source file through the compile hook. */
export function getSourceArguments(entryPath) {
  return [
    '--import',
    path.join(SERVER_DIRECTORY, 'tools/register.js'),
    path.join(SERVER_DIRECTORY, entryPath),
  ];
}

/** Runs an entry point to its end. The promise also has the `child` process. */
export function runEntry(entryPath, args, env) {
  let child;
  const result = new Promise((resolve) => {
    child = execFile(
      process.execPath,
      [...getSourceArguments(entryPath), ...args],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
  return Object.assign(result, { child });
}

/** Starts the production entry as a child process on an ephemeral port. */
export async function startServerProcess(
  environment,
  { variables, nodeArguments = getSourceArguments('src/main.js') } = {},
) {
  const logPath = path.join(environment.directory, `${randomUUID()}.log`);
  const logFile = await open(logPath, 'w');
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...environment.variables, PORT: '0', ...variables },
    stdio: ['ignore', logFile.fd, 'inherit'],
  });
  const exit = once(child, 'exit');
  await logFile.close();

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }
  environment.addCleanup(() => stop('SIGKILL'));

  const url = await waitUntil(async () => {
    if (child.exitCode !== null) throw new Error(`The server exited with ${child.exitCode}`);
    return /listening at (http:[^"\s]+)/.exec(await readFile(logPath, 'utf8'))?.[1];
  });
  return { url, pid: child.pid, stop };
}
