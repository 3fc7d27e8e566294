import 'reflect-metadata';
import { systemClock } from './adapters/system-clock.js';
import { parseCommandLine } from './admin/command-line.js';
import { createDatabase } from './common/database/connection.js';
import { prepareDatabase } from './common/database/prepare-database.js';
import { Keyring } from './common/encryption/keyring.js';
import { createLogger } from './common/logger.js';
import { RateLimitsService } from './common/rate-limits.service.js';
import { runEntryPoint } from './process-lifecycle.js';
import { readAdminSettings } from './settings.js';
import { UsersService } from './users/users.service.js';

await runEntryPoint(async () => {
  const { command, input } = parseCommandLine(process.argv.slice(2));
  const settings = readAdminSettings(process.env);
  await prepareDatabase(settings);

  const database = createDatabase(settings, createLogger({ level: 'warn' }));
  const keyring = new Keyring(settings.encryptionKeys);
  const users = new UsersService(database, keyring, systemClock);
  const rateLimits = new RateLimitsService(database, keyring);
  try {
    process.stdout.write(`${await command.run(input, { database, keyring, users, rateLimits })}\n`);
  } finally {
    await database.destroy();
  }
});
