import sharp from 'sharp';
import { FRAME_WIDTH } from '../../src/adapters/document-reader/arabic-digits/architecture.js';
import { normalizeLine } from '../../src/adapters/document-reader/arabic-digits/normalize-line.js';
import { createRandom } from '../synthetic-data/random.js';
import { computeGradients } from './backpropagation.js';
import { registerTrainingFamilies } from './canvas-fonts.js';
import { generateLineSample } from './line-sample.js';
import { createSimdBackend } from './simd-backend.js';

// Line images are small and never repeat, so sharp's threads and cache only add overhead.
sharp.concurrency(1);
sharp.cache(false);

const families = registerTrainingFamilies();
const backend = await createSimdBackend();

async function generateExample(random) {
  const { line, runs } = await generateLineSample(random, families);
  const { values, scaleX, offsetX } = normalizeLine(line);
  const convertXToFrame = (x) => (x * scaleX + offsetX) / FRAME_WIDTH;
  return {
    input: values,
    runs: runs.map(({ text, startX, endX }) => ({
      text,
      startFrame: convertXToFrame(startX),
      endFrame: convertXToFrame(endX),
    })),
  };
}

const [seed, workerIndex, lineCount] = process.argv.slice(2).map(Number);
const random = createRandom(seed, workerIndex);

async function generateBatch() {
  const examples = [];
  while (examples.length < lineCount) examples.push(await generateExample(random));
  return examples;
}

// The next batch is generated while the parent updates the parameters.
let nextBatch = generateBatch();
process.on('message', async (parameters) => {
  const result = computeGradients(parameters, await nextBatch, backend);
  process.send(result);
  nextBatch = generateBatch();
});
process.send('ready');
