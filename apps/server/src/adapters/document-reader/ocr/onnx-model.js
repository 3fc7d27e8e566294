import { readFile } from 'node:fs/promises';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';

const CHANNEL_COUNT = 3;

// The pool already runs documents in parallel.
env.wasm.numThreads = 1;

/** Loads a PaddleOCR model and returns a function from a grey image to its output tensor. */
export async function loadImageModel(modelPath) {
  const session = await InferenceSession.create(await readFile(modelPath), { logSeverityLevel: 3 });

  return async function runModel({ pixels, width, height }) {
    const input = new Float32Array(CHANNEL_COUNT * pixels.length);
    for (let index = 0; index < pixels.length; index++) input[index] = pixels[index] / 127.5 - 1;
    for (let channel = 1; channel < CHANNEL_COUNT; channel++) {
      input.copyWithin(channel * pixels.length, 0, pixels.length);
    }
    const tensor = new Tensor(input, [1, CHANNEL_COUNT, height, width]);
    const outputs = await session.run({ [session.inputNames[0]]: tensor });
    return outputs[session.outputNames[0]];
  };
}
