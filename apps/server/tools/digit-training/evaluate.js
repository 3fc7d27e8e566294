import { isLowConfidence } from '@mizalla/rules/document-fields';
import { groupBy, mapValues, partition } from 'es-toolkit';
import { z } from 'zod';
import { recognizeLine } from '../../src/adapters/document-reader/arabic-digits/recognize-line.js';
import {
  readParameters,
  WEIGHTS_URL,
} from '../../src/adapters/document-reader/arabic-digits/weights-file.js';
import { parseCommandOptions, PATH_OPTION } from '../command-options.js';
import { HELD_OUT_FAMILIES } from '../synthetic-data/font-families.js';
import { createRandom } from '../synthetic-data/random.js';
import { registerFamily } from './canvas-fonts.js';
import { generateLineSample } from './line-sample.js';

function formatShare(items, predicate) {
  return `${((100 * items.filter(predicate).length) / items.length).toFixed(1)}% of ${items.length}`;
}

/** Marks each run whose exact text is among `otherRuns`. */
function matchRuns(runs, otherRuns) {
  return runs.map((run) => ({
    ...run,
    isMatched: otherRuns.some(({ text }) => text === run.text),
  }));
}

function summarizeResults(results) {
  const expectedRuns = results.flatMap(({ expected, actual }) => matchRuns(expected, actual));
  const actualRuns = results.flatMap(({ expected, actual }) => matchRuns(actual, expected));
  const isConfident = (run) => !isLowConfidence(run);
  return {
    exact: formatShare(expectedRuns, (run) => run.isMatched),
    'wrong among confident': formatShare(actualRuns.filter(isConfident), (run) => !run.isMatched),
    'confident among right': formatShare(
      actualRuns.filter((run) => run.isMatched),
      isConfident,
    ),
    'false positive lines': formatShare(
      results.filter(({ expected }) => expected.length === 0),
      ({ actual }) => actual.length > 0,
    ),
  };
}

function printTable(title, results) {
  const resultsByFamily = groupBy(results, ({ family }) => family);
  console.log(title);
  console.table({
    ...mapValues(resultsByFamily, summarizeResults),
    all: summarizeResults(results),
  });
}

const options = parseCommandOptions({
  seed: z.coerce.number().int().default(1),
  'lines-per-family': z.coerce.number().int().positive().default(1000),
  families: z
    .string()
    .transform((list) => list.split(','))
    .default(HELD_OUT_FAMILIES),
  'weights-file': PATH_OPTION.optional(),
});
const parameters = readParameters(options['weights-file'] ?? WEIGHTS_URL);
const random = createRandom(options.seed);

const digitResults = [];
const letterResults = [];
let totalDurationMs = 0;
for (const family of options.families) {
  const faces = registerFamily(family);
  for (let index = 0; index < options['lines-per-family']; index++) {
    const { line, runs } = await generateLineSample(random, [faces]);
    const startTime = performance.now();
    const { digitRuns, letterRuns } = recognizeLine(line, parameters);
    totalDurationMs += performance.now() - startTime;

    const [expectedDigitRuns, expectedLetterRuns] = partition(runs, ({ text }) => /\d/.test(text));
    digitResults.push({ family, expected: expectedDigitRuns, actual: digitRuns });
    letterResults.push({ family, expected: expectedLetterRuns, actual: letterRuns });
  }
}
printTable('Numbers', digitResults);
printTable('Plate letters', letterResults);
console.log(`${(totalDurationMs / digitResults.length).toFixed(1)} ms per line`);
