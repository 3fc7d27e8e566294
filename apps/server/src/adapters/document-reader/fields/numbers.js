import { getGap } from './words.js';

// The digit recogniser is overconfident on typefaces that it was not trained on.
const DIGIT_RUN_RELIABILITY = 0.93;
const MIN_CONFIDENCE = 0.15;

/** Returns a cell's numbers and dates in either script, as Words that carry the cell's `label`. */
export function getNumbers({ latinWords, digitRuns, label }) {
  const numbers = [
    ...latinWords.filter(({ text }) => /^\d/.test(text)),
    ...digitRuns.map((run) => ({ ...run, confidence: run.confidence * DIGIT_RUN_RELIABILITY })),
  ];
  // Each recogniser invents digits from the other's script, with less evidence.
  const getEvidence = ({ text, confidence }) => text.length * confidence;
  const isOutranked = (number) =>
    numbers.some(
      (other) =>
        getGap(number, other) < (number.left - number.right) / 2 &&
        getEvidence(other) > getEvidence(number),
    );
  return numbers
    .filter((number) => number.confidence >= MIN_CONFIDENCE && !isOutranked(number))
    .map((number) => ({ ...number, label }));
}
