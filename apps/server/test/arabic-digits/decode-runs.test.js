import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHARACTERS } from '../../src/adapters/document-reader/arabic-digits/ctc.js';
import { decodeRuns } from '../../src/adapters/document-reader/arabic-digits/decode-runs.js';

const BLANK = '_';
const OUTSIDE = ' ';

/** Each argument is a string of certain frames, or one frame's probabilities by symbol. */
function decodeFrames(...parts) {
  const frames = parts.flatMap((part) =>
    typeof part === 'string' ? [...part].map((symbol) => ({ [symbol]: 1 })) : part,
  );
  const symbols = [...CHARACTERS, BLANK, OUTSIDE];
  return decodeRuns(frames.map((frame) => symbols.map((symbol) => frame[symbol] ?? 0)));
}

test('repeated frames are one character unless a blank separates them', () => {
  assert.equal(decodeFrames(' 11_100 ')[0].text, '110');
});

test('an outside frame ends a run', () => {
  assert.deepEqual(
    decodeFrames(' 12 34 ').map((run) => run.text),
    ['12', '34'],
  );
});

test('a slash without digits is no run', () => {
  assert.deepEqual(decodeFrames(' / '), []);
});

test('a doubtful character lowers its own confidence', () => {
  assert.deepEqual(
    decodeFrames(' 1', { 2: 0.6, 3: 0.4 }, OUTSIDE)[0].characterConfidences,
    [1, 0.6],
  );
});

test("a zero that may be missing lowers the run's confidence", () => {
  assert.equal(decodeFrames(' 1', { [BLANK]: 0.6, 0: 0.4 }, '2 ')[0].confidence, 0.6);
});

test("a possible digit beside the run lowers the run's confidence", () => {
  assert.equal(decodeFrames(' 12 ', { [OUTSIDE]: 0.6, 1: 0.4 }, OUTSIDE)[0].confidence, 0.6);
});

test('doubt about alignment alone does not lower confidence', () => {
  assert.equal(decodeFrames(' 1', { 1: 0.5, [BLANK]: 0.5 }, '2 ')[0].confidence, 1);
});

test('a letter inside a number is dropped at the cost of confidence', () => {
  const [{ text, confidence }] = decodeFrames(' 12', { ا: 0.9, [BLANK]: 0.1 }, '3 ');
  assert.deepEqual({ text, confidence }, { text: '123', confidence: 0.1 });
});
