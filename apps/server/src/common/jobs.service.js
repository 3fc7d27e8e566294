import { Dependencies, Injectable } from '@nestjs/common';
import { Logger, parseCronItems, run } from 'graphile-worker';
import pg from 'pg';
import { createConnectionOptions } from './database/connection.js';
import { DATABASE, LOGGER, SETTINGS } from './injection-tokens.js';

const CONCURRENT_JOB_COUNT = 6;
const WORKER_POOL_SIZE = 3;
const SUPERVISION_INTERVAL_MS = 10_000;

// Tasks have shorter timeouts or work in batches, so an older lock belongs to a dead worker.
const MAX_LOCK_AGE_SECONDS = 60;

// The worker's LISTEN connection is silent between jobs, and one job is added every minute.
const WORKER_SOCKET_TIMEOUT_MS = 90_000;

function createWorkerPool(databaseUrl, logger) {
  const options = createConnectionOptions(databaseUrl, WORKER_SOCKET_TIMEOUT_MS);
  const logError = (error) => logger.warn({ err: error }, 'job connection lost');
  return new pg.Pool({ ...options, max: WORKER_POOL_SIZE })
    .on('error', logError)
    .on('connect', (client) => client.on('error', logError));
}

/** Running jobs are skipped. */
function deleteJobs(transaction, conditionSql, bindings = []) {
  const jobIdsSql = `array(select id from graphile_worker.jobs where ${conditionSql})`;
  return transaction.raw(`select graphile_worker.complete_jobs(${jobIdsSql})`, bindings);
}

/** The job queue. A task runs at least once per job, and payloads hold only ids. */
@Injectable()
@Dependencies(DATABASE, SETTINGS, LOGGER)
export class JobsService {
  #taskList = {};
  #cronItems = [];
  #runner = null;
  #supervisionTimer;
  #supervision = Promise.resolve();

  constructor(database, settings, logger) {
    this.database = database;
    this.logger = logger;
    this.workerPool = createWorkerPool(settings.databaseUrl, logger);
  }

  registerTask(taskName, runTask) {
    this.#taskList[taskName] = async (payload) => {
      try {
        await runTask(payload);
      } catch (error) {
        this.logger.error({ err: error, taskName }, 'job failed');
        // The queue stores the message, and the original one may quote an address.
        throw new Error(`${taskName} failed with ${error.code ?? error.name}`);
      }
    };
  }

  /** Runs `runBatch` at start-up, on the UTC `cronPattern`, and while it returns `hasMore`. */
  registerPeriodicTask(taskName, cronPattern, runBatch) {
    this.#cronItems.push({ task: taskName, match: cronPattern, options: { jobKey: taskName } });
    this.registerTask(taskName, async () => {
      const result = await runBatch();
      if (result?.hasMore) await this.triggerPeriodicTask(taskName);
    });
  }

  async triggerPeriodicTask(taskName) {
    await this.#addJob(this.database, taskName, {}, taskName);
  }

  /** The job commits with `transaction`. Its key starts with `userId`, for deleteUserJobs. */
  async enqueueUserJob(transaction, userId, taskName, payload) {
    const jobKey = [userId, taskName, ...Object.values(payload)].join(':');
    await this.#addJob(transaction, taskName, payload, jobKey);
  }

  async deleteUserJobs(transaction, userId) {
    await deleteJobs(transaction, 'starts_with(key, ?)', [userId]);
  }

  /** Deletes the jobs that used their last attempt. Each failure is already in the log. */
  async deleteExhaustedJobs() {
    await deleteJobs(this.database, 'attempts >= max_attempts');
  }

  async onApplicationBootstrap() {
    for (const { task } of this.#cronItems) await this.triggerPeriodicTask(task);
    await this.#superviseWorkers();
    this.#supervisionTimer = setInterval(() => {
      this.#supervision = this.#supervision
        .then(() => this.#superviseWorkers())
        .catch((error) => this.logger.error({ err: error }, 'job supervision failed'));
    }, SUPERVISION_INTERVAL_MS);
  }

  async beforeApplicationShutdown() {
    clearInterval(this.#supervisionTimer);
    await this.#supervision;
    await this.#runner?.stop();
    await this.workerPool.end();
  }

  #addJob(transaction, taskName, payload, jobKey) {
    return transaction.raw('select 1 from graphile_worker.add_job(?, ?::json, job_key => ?)', [
      taskName,
      JSON.stringify(payload),
      jobKey,
    ]);
  }

  // graphile-worker keeps a dead worker's locks for four hours, and stops after a long outage.
  async #superviseWorkers() {
    await this.database.raw(
      `select graphile_worker.force_unlock_workers(array(
         select locked_by from graphile_worker.jobs
         where locked_at < now() - make_interval(secs => ?)))`,
      [MAX_LOCK_AGE_SECONDS],
    );
    this.#runner ??= await this.#startRunner();
  }

  async #startRunner() {
    const runner = await run({
      pgPool: this.workerPool,
      concurrency: CONCURRENT_JOB_COUNT,
      noHandleSignals: true,
      taskList: this.#taskList,
      parsedCronItems: parseCronItems(this.#cronItems),
      logger: new Logger(() => (level, message) => {
        if (level === 'error') this.logger.warn(message);
      }),
    });
    runner.events.once('stop', () => {
      this.#runner = null;
    });
    runner.promise.catch((error) => this.logger.error({ err: error }, 'job runner stopped'));
    return runner;
  }
}
