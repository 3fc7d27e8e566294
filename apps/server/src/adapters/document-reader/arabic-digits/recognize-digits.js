import { recognizeLine } from './recognize-line.js';
import { readParameters, WEIGHTS_URL } from './weights-file.js';

const TRAINED_PARAMETERS = readParameters(WEIGHTS_URL);

/**
 * One upright line of text in 8-bit grey, of any height and either polarity.
 * @typedef {{pixels: Uint8Array, width: number, height: number}} LineCrop
 *
 * @typedef {object} Run
 * @property {string} text The characters from left to right.
 * @property {number} confidence The model's probability that the whole of `text` is correct.
 * @property {number[]} characterConfidences One probability per character of `text`.
 * @property {number} startX The left edge, in pixels of the crop.
 * @property {number} endX The right edge, in pixels of the crop.
 */

/**
 * Finds Arabic-Indic numbers and groups of isolated plate letters in one pass. A letter run's
 * `text` is also left to right, which is the reverse of reading order.
 * @param {LineCrop} line
 * @returns {{digitRuns: Run[], letterRuns: Run[]}}
 */
export function recognizeDigitsAndPlateLetters(line) {
  return recognizeLine(line, TRAINED_PARAMETERS);
}

/**
 * Returns the Arabic-Indic numbers of a line from left to right, as ASCII digits and '/'. Words and
 * Latin digits yield no run.
 * @param {LineCrop} line
 * @returns {Run[]}
 */
export function recognizeDigits(line) {
  return recognizeDigitsAndPlateLetters(line).digitRuns;
}
