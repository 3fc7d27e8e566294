import assert from 'node:assert/strict';
import { test } from 'node:test';
import { intersection } from 'es-toolkit';
import { LAYERS } from '../../src/adapters/document-reader/arabic-digits/architecture.js';
import { runNetwork } from '../../src/adapters/document-reader/arabic-digits/network.js';
import { INPUT_HEIGHT } from '../../src/adapters/document-reader/arabic-digits/normalize-line.js';
import { computeGradients } from '../../tools/digit-training/backpropagation.js';
import { computeCtcLoss } from '../../tools/digit-training/ctc-loss.js';
import { createOptimizer, initializeParameters } from '../../tools/digit-training/optimizer.js';
import { createSimdBackend } from '../../tools/digit-training/simd-backend.js';
import { HELD_OUT_FAMILIES, TRAINING_FAMILIES } from '../../tools/synthetic-data/font-families.js';
import { createRandom } from '../../tools/synthetic-data/random.js';

const backend = await createSimdBackend();

function createFixture() {
  const random = createRandom(1);
  const input = Float32Array.from({ length: 51 * INPUT_HEIGHT }, () => random.real(0, 1));
  const example = { input, runs: [{ text: '100', startFrame: 5, endFrame: 18 }] };
  return { parameters: initializeParameters(random), example };
}

/** Uses the JavaScript backend that the server runs, not the SIMD one under test. */
function computeReferenceLoss(parameters, { input, runs }) {
  return computeCtcLoss(runNetwork(parameters, input).frames, runs).loss;
}

test('no held-out font family is a training family', () => {
  assert.deepEqual(intersection(HELD_OUT_FAMILIES, TRAINING_FAMILIES), []);
});

test("each layer's gradient matches a finite difference", () => {
  const { parameters, example } = createFixture();
  const { gradients } = computeGradients(parameters, [example], backend);
  const stepSize = 0.001;
  for (const [layerIndex, { weightOffset, endOffset }] of LAYERS.entries()) {
    const gradientNorm = Math.hypot(...gradients.subarray(weightOffset, endOffset));
    const computeLossAfterStep = (step) => {
      const shifted = parameters.slice();
      for (let index = weightOffset; index < endOffset; index++)
        shifted[index] += (step * gradients[index]) / gradientNorm;
      return computeReferenceLoss(shifted, example);
    };
    const slope =
      (computeLossAfterStep(stepSize) - computeLossAfterStep(-stepSize)) / (2 * stepSize);
    assert.ok(
      Math.abs(slope / gradientNorm - 1) < 0.02,
      `layer ${layerIndex}: slope ${slope}, gradient norm ${gradientNorm}`,
    );
  }
});

test('the optimizer fits a single example', () => {
  const { parameters, example } = createFixture();
  const updateParameters = createOptimizer(parameters, backend);
  const initialLoss = computeReferenceLoss(parameters, example);
  for (let step = 0; step < 30; step++) {
    updateParameters(computeGradients(parameters, [example], backend).gradients, 0.003);
  }
  assert.ok(computeReferenceLoss(parameters, example) < initialLoss / 10);
});
