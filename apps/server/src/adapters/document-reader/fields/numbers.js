import { isWithin } from './words.js';

// The digit recogniser is overconfident on typefaces that it was not trained on.
const DIGIT_RUN_RELIABILITY = 0.93;
const MIN_CONFIDENCE = 0.15;
// The Latin recogniser turns Arabic-Indic digits into other digits (١٥١٦ into 1017), but less surely.
const SURE_LATIN_CONFIDENCE = 0.95;

function overlapsAny(word, others) {
  return others.some((other) => isWithin(word, other));
}

/** Returns a cell's numbers and dates in either script, as Words that carry the cell's `label`. */
export function getNumbers({ latinWords, digitRuns, label }) {
  const isLegible = ({ confidence }) => confidence >= MIN_CONFIDENCE;
  const latinNumbers = latinWords.filter((word) => /^\d/.test(word.text) && isLegible(word));
  const isLatinNumber = (run) =>
    latinNumbers.some(
      (number) =>
        number.confidence >= SURE_LATIN_CONFIDENCE &&
        number.text.length >= run.text.length &&
        isWithin(run, number) &&
        run.confidence < 0.8,
    );
  const arabicNumbers = digitRuns
    .filter((run) => isLegible(run) && !isLatinNumber(run))
    .map((run) => ({ ...run, confidence: run.confidence * DIGIT_RUN_RELIABILITY }));
  const isArabicNumber = (number) =>
    overlapsAny(
      number,
      arabicNumbers.filter(({ text }) => 2 * text.length > number.text.length),
    );
  return [...arabicNumbers, ...latinNumbers.filter((number) => !isArabicNumber(number))].map(
    (number) => ({ ...number, label }),
  );
}
