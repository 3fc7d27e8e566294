import { hash } from 'node:crypto';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createAdapters } from '../src/adapters/create-adapters.js';
import { createBuiltInReader } from '../src/adapters/document-reader/built-in-reader.js';
import { prepareDatabase } from '../src/common/database/prepare-database.js';
import { OperatorError } from '../src/common/operator-error.js';
import { createApp } from '../src/create-app.js';
import { RenewalRemindersService } from '../src/policies/renewal-reminders.service.js';
import { explainListenFailure, runEntryPoint, stopOnSignals } from '../src/process-lifecycle.js';
import { readSettings } from '../src/settings.js';
import { createAdjustableClock } from './adjustable-clock.js';
import { startControlServer } from './control-server.js';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './local-database.js';
import { APPLICANT_EMAIL, REVIEWER } from './seed/demo-people.js';
import { seedDemoData } from './seed/seed-demo-data.js';
import { startSmtpInbox } from './smtp-inbox.js';
import {
  createLazyReader,
  createSwitchableReader,
  failingReader,
  standInReader,
} from './stand-in-readers.js';

const { values: options } = parseArgs({
  options: {
    lan: { type: 'string' },
    reader: { type: 'string', default: 'built-in' },
    'no-seed': { type: 'boolean' },
    'web-directory': { type: 'string' },
  },
});

const readers = {
  'built-in': createLazyReader(createBuiltInReader),
  'stand-in': standInReader,
  failing: failingReader,
};

function getReader(mode) {
  if (Object.hasOwn(readers, mode)) return readers[mode];
  throw new OperatorError(`The reader mode must be one of: ${Object.keys(readers).join(', ')}`);
}

function readDevelopmentSettings(smtpUrl) {
  const settings = readSettings({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    DATABASE_POOL_SIZE: '5',
    STORAGE_URL: new URL('../../../.data/files', import.meta.url).href,
    SUPPORT_EMAIL: 'support@mizalla.example',
    SUPPORT_PHONE: '8001000000',
    LOG_LEVEL: 'warn',
    ...process.env,
    // A database that was written with real keys refuses this one, so it cannot get demo data.
    ENCRYPTION_KEYS: `development:${hash('sha256', 'development', 'base64')}`,
    HOST: options.lan ? '0.0.0.0' : '127.0.0.1',
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'مظلّة <no-reply@mizalla.example>',
  });
  return {
    ...settings,
    // Set after validation, which refuses plain HTTP outside loopback.
    publicUrl: `http://${options.lan ?? '127.0.0.1'}:${settings.port}`,
    webDirectory: path.resolve(options['web-directory'] ?? settings.webDirectory),
  };
}

await runEntryPoint(async () => {
  const initialReader = getReader(options.reader);
  const inbox = await startSmtpInbox();
  const settings = readDevelopmentSettings(inbox.url);
  await createDatabaseIfMissing(settings.databaseUrl);
  await prepareDatabase(settings);

  const clock = createAdjustableClock();
  const reader = createSwitchableReader(standInReader);
  const app = await createApp(settings, { ...(await createAdapters(settings)), clock, reader });
  app.enableCors({
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Retry-After', 'Content-Disposition'],
    maxAge: 600,
  });
  const seeding = options['no-seed'] ? null : seedDemoData(app, { clock, reader });
  stopOnSignals(async () => {
    // A person who is half seeded would be skipped by the next start.
    await seeding;
    await app.close();
    await Promise.all([inbox.close(), readers['built-in'].close()]);
  });
  await seeding;
  reader.setReader(initialReader);

  await explainListenFailure(app.listen(settings.port, settings.host), 'PORT');
  const controls = {
    port: process.env.INBOX_PORT ?? 8025,
    inbox,
    setReaderMode: (mode) => reader.setReader(getReader(mode)),
    async setCurrentTime(instant) {
      clock.setCurrentTime(instant);
      await app.get(RenewalRemindersService).sendDueReminders();
    },
  };
  const inboxUrl = await explainListenFailure(startControlServer(controls), 'INBOX_PORT');

  console.log(`API          ${settings.publicUrl}`);
  console.log(`Mail inbox   ${inboxUrl} (sign-in codes arrive here)`);
  if (!options['no-seed']) console.log(`Test logins  ${APPLICANT_EMAIL}, ${REVIEWER.email}`);
  process.send?.('ready');
});
