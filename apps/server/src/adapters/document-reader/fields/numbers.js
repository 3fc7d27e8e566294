import { isWithin } from './words.js';

// The digit recogniser is overconfident on typefaces that it was not trained on.
const DIGIT_RUN_RELIABILITY = 0.93;
const MIN_CONFIDENCE = 0.15;
// The Latin recogniser also reads Arabic-Indic digits, wrongly (١٥١٦ as 1017) but less surely.
const SURE_LATIN_CONFIDENCE = 0.95;
const SURE_DIGIT_RUN_CONFIDENCE = 0.8;

function isMisreadLatinNumber(run, latinNumbers) {
  const isCoveredBy = (number) =>
    number.confidence >= SURE_LATIN_CONFIDENCE &&
    number.text.length >= run.text.length &&
    isWithin(run, number);
  return run.confidence < SURE_DIGIT_RUN_CONFIDENCE && latinNumbers.some(isCoveredBy);
}

function isMisreadArabicNumber(number, arabicNumbers) {
  return arabicNumbers.some(
    (run) => isWithin(number, run) && 2 * run.text.length > number.text.length,
  );
}

/** Returns a cell's numbers and dates in either script, as Words that carry the cell's `label`. */
export function getNumbers({ latinWords, digitRuns, label }) {
  const isLegible = ({ confidence }) => confidence >= MIN_CONFIDENCE;
  const latinCandidates = latinWords.filter((word) => /^\d/.test(word.text) && isLegible(word));
  const arabicNumbers = digitRuns
    .filter((run) => isLegible(run) && !isMisreadLatinNumber(run, latinCandidates))
    .map((run) => ({ ...run, confidence: run.confidence * DIGIT_RUN_RELIABILITY }));
  const latinNumbers = latinCandidates.filter(
    (number) => !isMisreadArabicNumber(number, arabicNumbers),
  );
  return [...arabicNumbers, ...latinNumbers].map((number) => ({ ...number, label }));
}
