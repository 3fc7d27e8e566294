import { PLATE_LETTERS } from '@mizalla/rules/plate';
import {
  BLANK_CLASS,
  CHARACTERS,
  computeForwardProbabilities,
  createStateClasses,
  OUTSIDE_CLASS,
} from './ctc.js';

// A run's confidence covers this many frames on each side, so a doubtful edge digit lowers it.
const CONTEXT_FRAME_COUNT = 12;

/** Best-path decoding. A run is a stretch of frames whose best class is not OUTSIDE_CLASS. */
function findRuns(frames) {
  const runs = [];
  let previousClass = OUTSIDE_CLASS;
  frames.forEach((classProbabilities, frameIndex) => {
    const probability = Math.max(...classProbabilities);
    const bestClass = classProbabilities.indexOf(probability);
    const isRepeat = bestClass === previousClass;
    const isRunStart = previousClass === OUTSIDE_CLASS;
    previousClass = bestClass;
    if (bestClass === OUTSIDE_CLASS) return;

    if (isRunStart) runs.push({ text: '', characterConfidences: [], startFrame: frameIndex });
    const run = runs.at(-1);
    run.endFrame = frameIndex + 1;
    if (bestClass === BLANK_CLASS) return;

    if (!isRepeat) run.text += CHARACTERS[bestClass];
    const index = run.text.length - 1;
    run.characterConfidences[index] = Math.max(run.characterConfidences[index] ?? 0, probability);
  });
  return runs;
}

/** Keeps only the digits or only the letters of a run that has both, whichever are more. */
function removeMinorityCharacters(run) {
  const isLetter = [...run.text].map((character) => PLATE_LETTERS.includes(character));
  const isLetterRun = isLetter.filter(Boolean).length > run.text.length / 2;
  const isKept = (_, index) => isLetter[index] === isLetterRun;
  return {
    ...run,
    text: [...run.text].filter(isKept).join(''),
    characterConfidences: run.characterConfidences.filter(isKept),
  };
}

/**
 * Decodes per-frame class probabilities into runs. `confidence` is the probability of exactly
 * `text` over all alignments, so it also falls for a character that may be missing or extra.
 */
export function decodeRuns(frames) {
  const runs = findRuns(frames)
    .map(removeMinorityCharacters)
    .filter(({ text }) => /[^/]/.test(text));
  return runs.map((run, index) => {
    const contextFrames = frames.slice(
      Math.max(run.startFrame - CONTEXT_FRAME_COUNT, runs[index - 1]?.endFrame ?? 0),
      Math.min(run.endFrame + CONTEXT_FRAME_COUNT, runs[index + 1]?.startFrame ?? frames.length),
    );
    const forward = computeForwardProbabilities(contextFrames, createStateClasses([run.text]));
    return { ...run, confidence: forward.at(-1).at(-1) };
  });
}
