import { fork } from 'node:child_process';
import { once } from 'node:events';
import { z } from 'zod';
import {
  readParameters,
  WEIGHTS_URL,
  writeParameters,
} from '../../src/adapters/document-reader/arabic-digits/weights-file.js';
import { parseCommandOptions, PATH_OPTION } from '../command-options.js';
import { createRandom } from '../synthetic-data/random.js';
import { createOptimizer, initializeParameters } from './optimizer.js';
import { createSimdBackend } from './simd-backend.js';

const WORKER_COUNT = 2;
const LINES_PER_WORKER = 16;
const WARMUP_STEP_COUNT = 50;
const DECAY_FRACTION = 0.7;
const REPORT_INTERVAL_STEPS = 100;

function getLearningRateFactor(step, stepCount) {
  const decay = (1 - step / stepCount) / DECAY_FRACTION;
  return Math.min(step / WARMUP_STEP_COUNT, 1, decay);
}

// Workers are processes because the canvas shares one font registry between threads.
async function startWorker(seed, workerIndex) {
  const worker = fork(
    new URL('gradient-worker.js', import.meta.url),
    [seed, workerIndex, LINES_PER_WORKER].map(String),
    { serialization: 'advanced' },
  );
  worker.on('exit', (exitCode, signal) => {
    if (exitCode !== 0) throw new Error(`A gradient worker exited with ${signal ?? exitCode}`);
  });
  await once(worker, 'message');
  return worker;
}

async function computeBatchGradients(workers, parameters) {
  const [total, ...others] = await Promise.all(
    workers.map(async (worker) => {
      worker.send(parameters);
      const [result] = await once(worker, 'message');
      return result;
    }),
  );
  for (const { loss, gradients } of others) {
    total.loss += loss;
    for (let index = 0; index < gradients.length; index++)
      total.gradients[index] += gradients[index];
  }
  return total;
}

const options = parseCommandOptions({
  seed: z.coerce.number().int().default(1),
  'step-count': z.coerce.number().int().positive().default(11_000),
  'learning-rate': z.coerce.number().positive().default(0.005),
  'initial-weights-file': PATH_OPTION.optional(),
  'output-file': PATH_OPTION.optional(),
});
const outputFile = options['output-file'] ?? WEIGHTS_URL;
const { seed, 'step-count': stepCount, 'initial-weights-file': initialWeightsFile } = options;

const workers = await Promise.all(
  Array.from({ length: WORKER_COUNT }, (_, index) => startWorker(seed, index)),
);
const parameters = initialWeightsFile
  ? readParameters(initialWeightsFile)
  : initializeParameters(createRandom(seed));
const updateParameters = createOptimizer(parameters, await createSimdBackend());

let intervalLoss = 0;
for (let step = 1; step <= stepCount; step++) {
  const { loss, gradients } = await computeBatchGradients(workers, parameters);
  updateParameters(gradients, options['learning-rate'] * getLearningRateFactor(step, stepCount));
  intervalLoss += loss;
  if (step % REPORT_INTERVAL_STEPS === 0) {
    const meanLoss = intervalLoss / (REPORT_INTERVAL_STEPS * WORKER_COUNT * LINES_PER_WORKER);
    console.log(`step ${step}: loss ${meanLoss.toFixed(3)}, ${process.uptime().toFixed(0)} s`);
    intervalLoss = 0;
    writeParameters(outputFile, parameters);
  }
}
writeParameters(outputFile, parameters);
for (const worker of workers) worker.disconnect();
