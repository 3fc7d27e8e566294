import { after, beforeEach, mock } from 'node:test';
import { createAdjustableClock } from '../../dev/adjustable-clock.js';
import { createSwitchableReader, standInReader } from '../../dev/stand-in-readers.js';
import { createAdapters } from '../../src/adapters/create-adapters.js';
import { prepareDatabase } from '../../src/common/database/prepare-database.js';
import { DATABASE } from '../../src/common/injection-tokens.js';
import { JobsService } from '../../src/common/jobs.service.js';
import { createLogger } from '../../src/common/logger.js';
import { createApp } from '../../src/create-app.js';
import { readSettings } from '../../src/settings.js';
import { ApiClient } from './api-client.js';
import { TODAY } from './builders.js';
import { TestEnvironment } from './test-environment.js';

const START_TIME = `${TODAY}T09:00:00Z`;
const UNMATCHABLE_CRON_PATTERN = '0 0 31 2 *';

/** Returns the lowest count of several runs, because background jobs share the connection pool. */
async function countQueries(database, sendRequest) {
  const queryCounts = [];
  while (queryCounts.length < 5) {
    const onQuery = mock.fn();
    database.on('query', onQuery);
    await sendRequest();
    database.off('query', onQuery);
    queryCounts.push(onQuery.mock.callCount());
  }
  return Math.min(...queryCounts);
}

/** Cron follows the real time, so it could delete sessions while a test has advanced the clock. */
function disableCron(jobs) {
  const registerPeriodicTask = jobs.registerPeriodicTask.bind(jobs);
  jobs.registerPeriodicTask = (taskName, _cronPattern, runBatch) =>
    registerPeriodicTask(taskName, UNMATCHABLE_CRON_PATTERN, runBatch);
}

/** Starts an instance in this process, with real adapters apart from the clock and the reader. */
export async function startServer(environment, variables) {
  const settings = readSettings({ ...environment.variables, ...variables });
  await prepareDatabase(settings);

  const logLines = [];
  const logger = createLogger({
    level: 'info',
    destination: { write: (line) => logLines.push(line) },
  });
  const clock = createAdjustableClock();
  clock.setCurrentTime(START_TIME);
  const reader = createSwitchableReader(standInReader);
  const adapters = { ...(await createAdapters(settings)), logger, clock, reader };

  const app = await createApp(settings, adapters);
  disableCron(app.get(JobsService));
  await app.listen(0, '127.0.0.1');
  environment.addCleanup(() => app.close());
  await environment.drainJobs();
  settings.publicUrl = await app.getUrl();

  const server = {
    ...adapters,
    app,
    settings,
    environment,
    logLines,
    url: settings.publicUrl,
    anonymous: new ApiClient(settings.publicUrl),
    createUser: (options) => environment.createUser(server, options),
    createReviewer: () => environment.createReviewer(server),
    createSession: (client) => environment.createSession(server, client.user),
    advanceClock: (durationMs) =>
      clock.setCurrentTime(clock.getCurrentTime().getTime() + durationMs),
    countQueries: (sendRequest) => countQueries(app.get(DATABASE), sendRequest),
  };
  return server;
}

/** Starts one server for a test file. Its clock and reader are reset before each test. */
export async function setUpServer(environmentOptions) {
  const environment = await TestEnvironment.create(environmentOptions);
  const server = await startServer(environment);
  after(() => environment.dispose());
  beforeEach(() => {
    server.clock.setCurrentTime(START_TIME);
    server.reader.setReader(standInReader);
  });
  return server;
}

/** Creates an environment that is disposed when the test ends. */
export async function createEnvironment(testContext, environmentOptions) {
  const environment = await TestEnvironment.create(environmentOptions);
  testContext.after(() => environment.dispose());
  return environment;
}
