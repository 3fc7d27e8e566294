import { getLayerParameters, LAYERS } from './architecture.js';
import { CLASS_COUNT } from './ctc.js';

// Activations are flat arrays indexed by column, then row, then channel.

/** Adds the product of two row-major matrices to `output`. Rows are `…Stride` elements apart. */
function accumulateProduct({
  output,
  outputStride,
  left,
  leftStride,
  right,
  rowCount,
  innerCount,
  columnCount,
}) {
  for (let row = 0; row < rowCount; row++) {
    const outputStart = row * outputStride;
    // Four terms per pass halve the run time. Every layer's innerCount is a multiple of 4.
    for (let inner = 0; inner < innerCount; inner += 4) {
      const leftIndex = row * leftStride + inner;
      const first = left[leftIndex];
      const second = left[leftIndex + 1];
      const third = left[leftIndex + 2];
      const fourth = left[leftIndex + 3];
      for (let column = 0; column < columnCount; column++) {
        const rightIndex = inner * columnCount + column;
        output[outputStart + column] +=
          first * right[rightIndex] +
          second * right[rightIndex + columnCount] +
          third * right[rightIndex + 2 * columnCount] +
          fourth * right[rightIndex + 3 * columnCount];
      }
    }
  }
}

const JAVASCRIPT_BACKEND = {
  allocateArray: (length) => new Float32Array(length),
  accumulateProduct,
};

/**
 * Splits a convolution into one matrix product per kernel column and output row. Each covers the
 * output columns whose input column exists, which is equivalent to zero padding.
 */
export function listConvolutionProducts(layer, { input, weights, output }) {
  const { kernelWidth, strideX, inputChannels, outputChannels, outputHeight } = layer;
  const inputColumnSize = layer.inputHeight * inputChannels;
  const inputWidth = input.length / inputColumnSize;
  const outputStride = outputHeight * outputChannels;
  const innerCount = layer.kernelHeight * inputChannels;
  const products = [];
  for (let kernelX = 0; kernelX < kernelWidth; kernelX++) {
    const shiftX = (kernelX - Math.floor((kernelWidth - 1) / 2)) * layer.dilationX;
    const startX = Math.max(0, Math.ceil(-shiftX / strideX));
    const endX = Math.ceil((inputWidth - Math.max(0, shiftX)) / strideX);
    if (endX <= startX) continue;
    const inputStart = (startX * strideX + shiftX) * inputColumnSize;
    for (let y = 0; y < outputHeight; y++) {
      products.push({
        output: output.subarray(startX * outputStride + y * outputChannels),
        outputStride,
        left: input.subarray(inputStart + y * layer.strideY * inputChannels),
        leftStride: strideX * inputColumnSize,
        right: weights.subarray(kernelX * innerCount * outputChannels),
        rowCount: endX - startX,
        innerCount,
        columnCount: outputChannels,
      });
    }
  }
  return products;
}

function runLayer(layer, parameters, input, backend) {
  const { outputChannels, isLinear, isResidual } = layer;
  const { weights, biases } = getLayerParameters(parameters, layer);
  const inputWidth = input.length / (layer.inputHeight * layer.inputChannels);
  const outputWidth = Math.ceil(inputWidth / layer.strideX);
  const output = backend.allocateArray(outputWidth * layer.outputHeight * outputChannels);
  listConvolutionProducts(layer, { input, weights, output }).forEach(backend.accumulateProduct);

  for (let start = 0; start < output.length; start += outputChannels) {
    for (let channel = 0; channel < outputChannels; channel++) {
      const index = start + channel;
      const sum = output[index] + biases[channel];
      // ReLU without a branch, which would be mispredicted half of the time.
      const activation = isLinear ? sum : (sum + Math.abs(sum)) / 2;
      output[index] = isResidual ? input[index] + activation : activation;
    }
  }
  return output;
}

function computeSoftmax(logits) {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map((value) => value / total);
}

/**
 * Returns the class probabilities of each frame, and the `activations` that training needs: the
 * input, then each layer's output. Training passes a faster `backend`.
 */
export function runNetwork(parameters, input, backend = JAVASCRIPT_BACKEND) {
  const activations = [input];
  for (const layer of LAYERS) {
    activations.push(runLayer(layer, parameters, activations.at(-1), backend));
  }
  const logits = activations.at(-1);
  const frames = [];
  for (let start = 0; start < logits.length; start += LAYERS.at(-1).outputChannels) {
    frames.push(computeSoftmax([...logits.subarray(start, start + CLASS_COUNT)]));
  }
  return { frames, activations };
}
