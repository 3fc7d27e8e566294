// `npm run dev`: the server's and the app's dev entries, stopped together.
import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { setTimeout as waitFor } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import open from 'open';

const SERVER_DIRECTORY = new URL('../apps/server/', import.meta.url);
const MOBILE_DIRECTORY = new URL('../apps/mobile/', import.meta.url);
const POLL_INTERVAL_MS = 300;

const { values: options } = parseArgs({
  options: {
    lan: { type: 'boolean' },
    reader: { type: 'string', default: 'built-in' },
    'no-open': { type: 'boolean' },
  },
});

const children = [];

function stopChildren() {
  children.forEach((child) => child.kill('SIGTERM'));
}

function superviseChild(child) {
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
    if (children.every((other) => other.exitCode !== null || other.signalCode !== null))
      process.exit();
  });
  return child;
}

function findLanAddress() {
  const network = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!network) throw new Error('--lan needs a network interface with an external IPv4 address.');
  return network.address;
}

async function startServer(host) {
  const serverArguments = ['--reader', options.reader, ...(options.lan ? ['--lan', host] : [])];
  const server = fork('dev/main.js', serverArguments, {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--enable-source-maps', '--import', './tools/register.js'],
  });
  await once(superviseChild(server), 'message');
}

async function startApp(host) {
  const port = process.env.APP_PORT ?? '8081';
  const expoCli = createRequire(MOBILE_DIRECTORY).resolve('expo/bin/cli');
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: `http://${host}:${process.env.PORT ?? 3000}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  };
  const expoArguments = [
    expoCli,
    'start',
    'dev',
    '--port',
    port,
    options.lan ? '--lan' : '--localhost',
  ];
  superviseChild(
    spawn(process.execPath, expoArguments, {
      cwd: MOBILE_DIRECTORY,
      env,
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );

  const isListening = () =>
    fetch(`http://127.0.0.1:${port}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isListening())) await waitFor(POLL_INTERVAL_MS);
  return `${host}:${port}`;
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

const host = options.lan ? findLanAddress() : '127.0.0.1';
await startServer(host);
const appAddress = await startApp(host);

console.log(`App          http://${appAddress}`);
if (options.lan) console.log(`Expo Go      exp://${appAddress}`);
console.log('Ctrl-C stops everything.');
if (!options['no-open']) await open(`http://${appAddress}`);
