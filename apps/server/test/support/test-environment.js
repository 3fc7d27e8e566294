import 'reflect-metadata';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/local-database.js';
import { startSmtpInbox } from '../../dev/smtp-inbox.js';
import { systemClock } from '../../src/adapters/system-clock.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { createDatabase } from '../../src/common/database/connection.js';
import { Keyring } from '../../src/common/encryption/keyring.js';
import { createLogger } from '../../src/common/logger.js';
import { createInsurer } from '../../src/insurers/insurer-records.js';
import { readAdminSettings } from '../../src/settings.js';
import { UsersService } from '../../src/users/users.service.js';
import { ApiClient } from './api-client.js';
import { buildProfile } from './builders.js';
import { waitUntil } from './wait-until.js';

export function generateKey(id) {
  return `${id}:${randomBytes(32).toString('base64')}`;
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** What the instances of one deployment share: a new database, a storage directory and an inbox. */
export class TestEnvironment {
  #cleanups = [];

  static async create({ variables, smtpOptions } = {}) {
    const databaseName = `mizalla_test_${randomBytes(6).toString('hex')}`;
    const databaseUrl = replaceDatabaseName(
      process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
      databaseName,
    );
    await createDatabaseIfMissing(databaseUrl);
    const directory = await mkdtemp(path.join(tmpdir(), 'mizalla-test-'));
    return new TestEnvironment({
      databaseUrl,
      directory,
      variables,
      inbox: await startSmtpInbox(smtpOptions),
    });
  }

  constructor({ databaseUrl, directory, inbox, variables }) {
    this.directory = directory;
    this.storageDirectory = path.join(directory, 'files');
    this.inbox = inbox;
    this.variables = {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      ENCRYPTION_KEYS: generateKey('first'),
      PUBLIC_URL: 'http://127.0.0.1',
      STORAGE_URL: pathToFileURL(this.storageDirectory).href,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'no-reply@mizalla.example',
      SUPPORT_EMAIL: 'support@mizalla.example',
      SUPPORT_PHONE: '8001000000',
      ...variables,
    };
    this.database = createDatabase(
      { databaseUrl, databasePoolSize: 2 },
      createLogger({ level: 'warn' }),
    );
    this.keyring = new Keyring(readAdminSettings(this.variables).encryptionKeys);
    this.users = new UsersService(this.database, this.keyring, systemClock);
  }

  /** Returns a client for a new session of `user`, without the round trip through mail. */
  async createSession(server, user) {
    const token = await new SessionsService(
      this.database,
      server.clock ?? systemClock,
    ).createSession(user.id);
    return new ApiClient(server.url, { token, user });
  }

  async createUser(server, { role = 'applicant', profile = buildProfile() } = {}) {
    const { id } = await this.users.findOrCreateUser(generateEmail());
    if (profile) await this.users.updateProfile(id, profile);
    return this.createSession(server, await this.users.setRole(id, role));
  }

  /** The client also has the `insurerId` of a new insurer, for its acceptances. */
  async createReviewer(server) {
    const insurer = {
      name: 'واحة الأمان للتأمين',
      supportPhone: '8001000101',
      supportEmail: 'care@waha.example',
    };
    const insurerId = await createInsurer(this.database, insurer);
    return Object.assign(await this.createUser(server, { role: 'reviewer' }), { insurerId });
  }

  async findStoredPaths(mediaId = '') {
    const entries = await readdir(this.storageDirectory, { recursive: true, withFileTypes: true });
    return entries
      .filter((entry) => entry.isFile() && entry.name.startsWith(mediaId))
      .map((entry) => path.join(entry.parentPath, entry.name))
      .sort();
  }

  async isJobQueueIdle() {
    const job = await this.database('graphile_worker.jobs')
      .whereRaw('attempts < max_attempts or locked_at is not null')
      .first('id');
    return !job;
  }

  /** Waits for an idle queue. Failed jobs are retried at once instead of after their back-off. */
  async drainJobs() {
    await waitUntil(async () => {
      // The notification wakes the workers before their next poll.
      await this.database.raw(`
        select graphile_worker.reschedule_jobs(
          array(select id from graphile_worker.jobs where run_at > now()), run_at => now());
        notify "jobs:insert"`);
      return this.isJobQueueIdle();
    });
  }

  addCleanup(cleanup) {
    this.#cleanups.unshift(cleanup);
  }

  async dispose() {
    for (const cleanup of this.#cleanups) await cleanup();
    await Promise.all([this.database.destroy(), this.inbox.close()]);
    await dropDatabase(this.variables.DATABASE_URL);
    await rm(this.directory, { recursive: true });
  }
}
