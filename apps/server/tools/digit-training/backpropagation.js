import {
  getLayerParameters,
  LAYERS,
} from '../../src/adapters/document-reader/arabic-digits/architecture.js';
import {
  listConvolutionProducts,
  runNetwork,
} from '../../src/adapters/document-reader/arabic-digits/network.js';
import { computeCtcLoss } from './ctc-loss.js';

/** Transposes the matrix of each kernel column, as the input gradient's product needs it. */
function transposeWeights(parameters, backend) {
  const transposed = backend.allocateArray(parameters.length);
  for (const { weightOffset, biasOffset, kernelHeight, inputChannels, outputChannels } of LAYERS) {
    const rowCount = kernelHeight * inputChannels;
    for (let start = weightOffset; start < biasOffset; start += rowCount * outputChannels) {
      for (let row = 0; row < rowCount; row++) {
        for (let column = 0; column < outputChannels; column++) {
          transposed[start + column * rowCount + row] =
            parameters[start + row * outputChannels + column];
        }
      }
    }
  }
  return transposed;
}

/** Applies the ReLU's derivative to `outputGradients` in place, and sums the bias gradients. */
function backpropagateActivation(layer, { input, output, outputGradients, biasGradients }) {
  const { outputChannels, isLinear, isResidual } = layer;
  for (let start = 0; start < output.length; start += outputChannels) {
    for (let channel = 0; channel < outputChannels; channel++) {
      const index = start + channel;
      if (!isLinear)
        outputGradients[index] *= Number(output[index] > (isResidual ? input[index] : 0));
      biasGradients[channel] += outputGradients[index];
    }
  }
}

/** For each forward product output += left × right, computes right += leftᵀ × output. */
function accumulateRightGradients(products, backend) {
  for (const product of products) {
    backend.accumulateProduct({
      output: product.right,
      outputStride: product.columnCount,
      left: product.left,
      leftStride: 1,
      leftInnerStride: product.leftStride,
      right: product.output,
      rightStride: product.outputStride,
      rowCount: product.innerCount,
      innerCount: product.rowCount,
      columnCount: product.columnCount,
    });
  }
}

/** Computes left += output × rightᵀ for each forward product. `right` is already transposed. */
function accumulateLeftGradients(products, backend) {
  for (const product of products) {
    backend.accumulateProduct({
      output: product.left,
      outputStride: product.leftStride,
      left: product.output,
      leftStride: product.outputStride,
      right: product.right,
      rowCount: product.rowCount,
      innerCount: product.columnCount,
      columnCount: product.innerCount,
    });
  }
}

function backpropagate({ activations, logitGradients, transposedParameters, gradients }, backend) {
  let outputGradients = backend.allocateArray(activations.at(-1).length);
  logitGradients.forEach((frameGradients, frameIndex) => {
    outputGradients.set(frameGradients, frameIndex * LAYERS.at(-1).outputChannels);
  });

  for (const [layerIndex, layer] of [...LAYERS.entries()].reverse()) {
    const [input, output] = activations.slice(layerIndex);
    const { weights: weightGradients, biases: biasGradients } = getLayerParameters(
      gradients,
      layer,
    );
    const inputGradients = layer.isResidual
      ? backend.copyArray(outputGradients)
      : backend.allocateArray(input.length);

    backpropagateActivation(layer, { input, output, outputGradients, biasGradients });
    accumulateRightGradients(
      listConvolutionProducts(layer, { input, weights: weightGradients, output: outputGradients }),
      backend,
    );
    if (layerIndex === 0) return;

    const { weights } = getLayerParameters(transposedParameters, layer);
    accumulateLeftGradients(
      listConvolutionProducts(layer, { input: inputGradients, weights, output: outputGradients }),
      backend,
    );
    outputGradients = inputGradients;
  }
}

/** Returns the summed `loss` and parameter `gradients` of `examples` ({input, runs}). */
export function computeGradients(parameters, examples, backend) {
  return backend.runInScope(() => {
    const backendParameters = backend.copyArray(parameters);
    const transposedParameters = transposeWeights(parameters, backend);
    const gradients = backend.allocateArray(parameters.length);
    let loss = 0;
    for (const { input, runs } of examples) {
      backend.runInScope(() => {
        const { frames, activations } = runNetwork(
          backendParameters,
          backend.copyArray(input),
          backend,
        );
        const result = computeCtcLoss(frames, runs);
        if (!result) return;
        loss += result.loss;
        backpropagate({ ...result, activations, transposedParameters, gradients }, backend);
      });
    }
    return { loss, gradients: gradients.slice() };
  });
}
