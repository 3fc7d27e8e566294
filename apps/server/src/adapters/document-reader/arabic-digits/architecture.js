import { CLASS_COUNT } from './ctc.js';
import { INPUT_HEIGHT } from './normalize-line.js';

/** Input columns per output frame. */
export const FRAME_WIDTH = 2;

const CONTEXT_CHANNELS = 72;

// The first four convolutions reduce the height to 1. The dilated ones then see about four digits
// on each side, which is the context that separates ١ from alef and ٥ from heh.
const LAYER_OPTIONS = [
  { outputChannels: 16, kernelWidth: 6, kernelHeight: 4, strideX: FRAME_WIDTH, strideY: 2 },
  { outputChannels: 32, kernelWidth: 3, kernelHeight: 3, strideY: 2 },
  { outputChannels: 48, kernelWidth: 3, kernelHeight: 3, strideY: 2 },
  { outputChannels: CONTEXT_CHANNELS, kernelWidth: 3, kernelHeight: 3 },
  ...[2, 4, 8, 16, 3, 1].map((dilationX) => ({
    outputChannels: CONTEXT_CHANNELS,
    kernelWidth: 3,
    dilationX,
    isResidual: true,
  })),
  // The SIMD kernel used in training needs channel counts that are multiples of 8.
  { outputChannels: Math.ceil(CLASS_COUNT / 8) * 8, kernelWidth: 1, isLinear: true },
];
const LAYER_DEFAULTS = {
  kernelHeight: 1,
  strideX: 1,
  strideY: 1,
  dilationX: 1,
  isResidual: false,
  isLinear: false,
};

function createLayers() {
  let previous = { outputHeight: INPUT_HEIGHT, outputChannels: 1, endOffset: 0 };
  return LAYER_OPTIONS.map((options) => {
    const layer = { ...LAYER_DEFAULTS, ...options };
    const patchSize = layer.kernelWidth * layer.kernelHeight * previous.outputChannels;
    const biasOffset = previous.endOffset + patchSize * layer.outputChannels;
    previous = {
      ...layer,
      inputHeight: previous.outputHeight,
      inputChannels: previous.outputChannels,
      outputHeight: Math.floor((previous.outputHeight - layer.kernelHeight) / layer.strideY) + 1,
      patchSize,
      weightOffset: previous.endOffset,
      biasOffset,
      endOffset: biasOffset + layer.outputChannels,
    };
    return previous;
  });
}

export const LAYERS = createLayers();
export const PARAMETER_COUNT = LAYERS.at(-1).endOffset;

/** Returns views of a layer's `weights` (patchSize × outputChannels) and `biases`. */
export function getLayerParameters(parameters, { weightOffset, biasOffset, endOffset }) {
  return {
    weights: parameters.subarray(weightOffset, biasOffset),
    biases: parameters.subarray(biasOffset, endOffset),
  };
}
