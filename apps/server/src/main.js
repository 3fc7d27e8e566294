import { createAdapters } from './adapters/create-adapters.js';
import { createBuiltInReader } from './adapters/document-reader/built-in-reader.js';
import { createVisionModelReader } from './adapters/vision-model/vision-model-reader.js';
import { prepareDatabase } from './common/database/prepare-database.js';
import { createApp } from './create-app.js';
import { explainListenFailure, runEntryPoint, stopOnSignals } from './process-lifecycle.js';
import { readSettings } from './settings.js';

await runEntryPoint(async () => {
  const settings = readSettings(process.env);
  await prepareDatabase(settings);

  const reader = settings.visionModel
    ? createVisionModelReader(settings.visionModel)
    : createBuiltInReader();
  const app = await createApp(settings, { ...(await createAdapters(settings)), reader });
  stopOnSignals(async () => {
    await app.close();
    await reader.close();
  });
  await explainListenFailure(app.listen(settings.port, settings.host), 'HOST and PORT');
});
