import { createAdapters } from './adapters/create-adapters.js';
import { migrateDatabase } from './common/database/migrate-database.js';
import { createApp } from './create-app.js';
import { explainListenFailure, runEntryPoint, stopOnSignals } from './process-lifecycle.js';
import { readSettings } from './settings.js';

await runEntryPoint(async () => {
  const settings = readSettings(process.env);
  await migrateDatabase(settings.databaseUrl);

  const reader = {
    readDocument: () => Promise.reject(new Error('No reader is configured')),
    close() {},
  };
  const app = await createApp(settings, { ...(await createAdapters(settings)), reader });
  stopOnSignals(async () => {
    await app.close();
    await reader.close();
  });
  await explainListenFailure(app.listen(settings.port, settings.host), 'HOST and PORT');
});
