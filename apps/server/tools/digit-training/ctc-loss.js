import {
  computeForwardProbabilities,
  createStateClasses,
  OUTSIDE_CLASS,
} from '../../src/adapters/document-reader/arabic-digits/ctc.js';

// A frame this close to a number may count as inside or outside it.
const EDGE_TOLERANCE_FRAMES = 2;

/** Zeroes the classes that the known extents rule out, so the model also learns the extents. */
function maskFrames(frames, runs) {
  return frames.map((classProbabilities, frameIndex) => {
    const center = frameIndex + 0.5;
    const distance = Math.min(
      ...runs.map(({ startFrame, endFrame }) => Math.max(startFrame - center, center - endFrame)),
    );
    return classProbabilities.map((probability, classIndex) => {
      const isAllowed =
        classIndex === OUTSIDE_CLASS ? distance > -0.5 : distance < EDGE_TOLERANCE_FRAMES;
      return isAllowed ? probability : 0;
    });
  });
}

/**
 * Returns the CTC `loss` of `runs` ({text, startFrame, endFrame}) and its gradient with respect to
 * each frame's logits, or null if the text does not fit its frames.
 */
export function computeCtcLoss(frames, runs) {
  const maskedFrames = maskFrames(frames, runs);
  const stateClasses = createStateClasses(runs.map(({ text }) => text));
  const forward = computeForwardProbabilities(maskedFrames, stateClasses);
  const likelihood = forward.at(-1).at(-1);
  if (likelihood === 0) return null;

  const backward = computeForwardProbabilities(
    maskedFrames.toReversed(),
    stateClasses.toReversed(),
  );
  const logitGradients = frames.map((classProbabilities, frameIndex) => {
    const gradients = [...classProbabilities];
    const backwardRow = backward.at(-1 - frameIndex);
    forward[frameIndex].forEach((forwardProbability, state) => {
      if (forwardProbability === 0) return;
      // Both passes include this frame's emission, so one copy is divided out.
      const suffixProbability =
        backwardRow.at(-1 - state) / classProbabilities[stateClasses[state]];
      gradients[stateClasses[state]] -= (forwardProbability * suffixProbability) / likelihood;
    });
    return gradients;
  });
  return { loss: -Math.log(likelihood), logitGradients };
}
