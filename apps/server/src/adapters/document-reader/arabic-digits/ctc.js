import { PLATE_LETTERS } from '@mizalla/rules/plate';

export const CHARACTERS = [...'0123456789/', ...PLATE_LETTERS];
/** The CTC blank: a frame inside a run that emits no character. */
export const BLANK_CLASS = CHARACTERS.length;
/** A frame outside any run: margins, words and Latin digits. */
export const OUTSIDE_CLASS = CHARACTERS.length + 1;
export const CLASS_COUNT = CHARACTERS.length + 2;

/** Returns the class of each CTC state of a line that holds `runTexts`, from left to right. */
export function createStateClasses(runTexts) {
  const runStates = runTexts.flatMap((text) => [
    BLANK_CLASS,
    ...[...text].flatMap((character) => [CHARACTERS.indexOf(character), BLANK_CLASS]),
    OUTSIDE_CLASS,
  ]);
  return [OUTSIDE_CLASS, ...runStates];
}

/**
 * The CTC forward algorithm. `frames` holds the class probabilities of each frame. Entry
 * [frame][state] of the result is the probability of all alignments that reach that state there.
 */
export function computeForwardProbabilities(frames, stateClasses) {
  let previous = stateClasses.map((_, state) => (state === 0 ? 1 : 0));
  return frames.map((classProbabilities) => {
    previous = stateClasses.map((stateClass, state) => {
      const canSkipBlank =
        state >= 2 &&
        stateClasses[state - 1] === BLANK_CLASS &&
        stateClasses[state - 2] !== stateClass;
      let incoming = previous[state];
      if (state >= 1) incoming += previous[state - 1];
      if (canSkipBlank) incoming += previous[state - 2];
      return incoming * classProbabilities[stateClass];
    });
    return previous;
  });
}
