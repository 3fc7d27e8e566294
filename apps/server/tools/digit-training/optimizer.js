import {
  getLayerParameters,
  LAYERS,
  PARAMETER_COUNT,
} from '../../src/adapters/document-reader/arabic-digits/architecture.js';

const MOMENTUM_DECAY = 0.92;
const VARIANCE_DECAY = 0.99;
const WEIGHT_DECAY = 0.05;
const EPSILON = 1e-8;
// Muon (Jordan et al., 2024): its Newton-Schulz coefficients, and a scale that matches Adam's steps.
const NEWTON_SCHULZ_COEFFICIENTS = [3.4445, -4.775, 2.0315];
const NEWTON_SCHULZ_STEP_COUNT = 5;
const MUON_SCALE = 0.2;
const HIDDEN_LAYERS = LAYERS.slice(1, -1);

/** He initialisation. Residual and output layers start small, as the network has no normalisation. */
export function initializeParameters(random) {
  const parameters = new Float32Array(PARAMETER_COUNT);
  for (const layer of LAYERS) {
    const limit = Math.sqrt(6 / layer.patchSize) * (layer.isResidual || layer.isLinear ? 0.2 : 1);
    const { weights } = getLayerParameters(parameters, layer);
    weights.set(weights.map(() => random.real(-limit, limit)));
  }
  return parameters;
}

function scaleToUnitNorm(values) {
  let sumOfSquares = 0;
  for (let index = 0; index < values.length; index++) sumOfSquares += values[index] * values[index];
  const scale = 1 / (Math.sqrt(sumOfSquares) + EPSILON);
  for (let index = 0; index < values.length; index++) values[index] *= scale;
}

/** Moves the singular values of a matrix with `size` columns close to 1. */
function orthogonalizeMatrix(values, size, backend) {
  const rowCount = values.length / size;
  const multiply = (left, right, options) => {
    const product = {
      left,
      right,
      leftStride: size,
      outputStride: size,
      rowCount: size,
      innerCount: size,
      columnCount: size,
      ...options,
    };
    const output = backend.allocateArray(product.rowCount * size);
    backend.accumulateProduct({ ...product, output });
    return output;
  };
  const [constant, linear, quadratic] = NEWTON_SCHULZ_COEFFICIENTS;

  let matrix = backend.copyArray(values);
  scaleToUnitNorm(matrix);
  for (let step = 0; step < NEWTON_SCHULZ_STEP_COUNT; step++) {
    const gram = multiply(matrix, matrix, {
      leftStride: 1,
      leftInnerStride: size,
      innerCount: rowCount,
    });
    const polynomial = multiply(gram, gram);
    for (let index = 0; index < polynomial.length; index++) {
      polynomial[index] = quadratic * polynomial[index] + linear * gram[index];
    }
    for (let index = 0; index < size; index++) polynomial[index * size + index] += constant;
    matrix = multiply(matrix, polynomial, { rowCount });
  }
  return matrix;
}

/** Returns a function that updates `parameters` in place: Muon for hidden weights, else Adam. */
export function createOptimizer(parameters, backend) {
  const momentum = new Float32Array(PARAMETER_COUNT);
  const variance = new Float32Array(PARAMETER_COUNT);
  const updates = new Float32Array(PARAMETER_COUNT);

  return function updateParameters(gradients, learningRate) {
    // A batch with an illegible line would otherwise dominate the momentum.
    scaleToUnitNorm(gradients);
    for (let index = 0; index < PARAMETER_COUNT; index++) {
      const gradient = gradients[index];
      momentum[index] += (1 - MOMENTUM_DECAY) * (gradient - momentum[index]);
      variance[index] += (1 - VARIANCE_DECAY) * (gradient * gradient - variance[index]);
      updates[index] = momentum[index] / (Math.sqrt(variance[index]) + EPSILON);
    }
    for (const layer of HIDDEN_LAYERS) {
      backend.runInScope(() => {
        const { weights } = getLayerParameters(momentum, layer);
        const direction = orthogonalizeMatrix(weights, layer.outputChannels, backend);
        const scale = MUON_SCALE * Math.sqrt(layer.patchSize);
        for (let index = 0; index < direction.length; index++) {
          updates[layer.weightOffset + index] = scale * direction[index];
        }
      });
    }
    for (let index = 0; index < PARAMETER_COUNT; index++) {
      parameters[index] -= learningRate * (updates[index] + WEIGHT_DECAY * parameters[index]);
    }
  };
}
