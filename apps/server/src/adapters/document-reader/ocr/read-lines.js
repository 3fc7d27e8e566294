import { mapValues, sumBy, takeWhile, unionBy } from 'es-toolkit';
import { recognizeDigitsAndPlateLetters } from '../arabic-digits/recognize-digits.js';
import { createArabicRecognizer } from './arabic-recognizer.js';
import { cropLines, flipCrop } from './crop-lines.js';
import { findLines } from './find-lines.js';
import { createLatinRecognizer } from './latin-recognizer.js';
import { findGapNear, getInkSpan, renderLine } from './render-line.js';
import { createTextDetector } from './text-detector.js';

/**
 * @typedef {{text: string, confidence: number, left: number, right: number}} Word
 * @typedef {object} Line What each recogniser made of one line, in page coordinates.
 * @property {number} left
 * @property {number} right
 * @property {number} y
 * @property {number} height
 * @property {Word[][]} arabicReadings Alternative readings, each from right to left.
 * @property {Word[]} latinWords
 * @property {Word[]} digitRuns Arabic-Indic numbers, in ASCII digits.
 * @property {Word[]} letterRuns Spaced plate letters, from left to right.
 */

// Tesseract's errors change with the framing, so agreement between framings is evidence.
const ARABIC_FRAMINGS = [
  { marginX: 0.2, marginY: 0.2 },
  { marginX: 0.25, marginY: 0.32, stretch: 1.1 },
  { marginX: 0.1, marginY: 0.08 },
];
const LATIN_FRAMING = { marginX: 0.3, marginY: 0.3 };
const DIGIT_FRAMINGS = [
  { marginX: 0.15, marginY: 0.15 },
  { marginX: 0.3, marginY: 0.25, stretch: 1.25 },
];
const MIN_UPRIGHT_LETTER_COUNT = 30;

const isSureArabic = ({ text, confidence }) => confidence >= 0.8 && /^([ء-ي]{3,}|بن):?$/.test(text);
const isSureLatin = ({ text, confidence, characterConfidences }) =>
  /\d/.test(text) ? Math.min(...characterConfidences) >= 0.85 : confidence >= 0.93;
const isSureNumber = ({ text, confidence }) => confidence >= 0.5 && text.length >= 4;
const getText = (words) => words.map(({ text }) => text).join('');

function hasRoomForText(crop, { left, right }) {
  return right - left > 0.6 * crop.ink.height;
}

async function readSpan(recognize, crop, span, framing) {
  if (!hasRoomForText(crop, span)) return [];
  const { image, locateWords } = renderLine(crop, span, framing);
  return locateWords(await recognize(image));
}

function readDigits(crop) {
  const readOnce = (framing) => {
    const { image, locateWords } = renderLine(crop, getInkSpan(crop), framing);
    return mapValues(recognizeDigitsAndPlateLetters(image), locateWords);
  };
  const first = readOnce(DIGIT_FRAMINGS[0]);
  const isWorthChecking = ({ text, confidence }) => text.length > 1 && confidence > 0.1;
  if (!Object.values(first).flat().some(isWorthChecking)) return first;

  // Where the two readings differ, both are kept and compete for the field.
  const second = readOnce(DIGIT_FRAMINGS[1]);
  return mapValues(first, (runs, key) => unionBy(runs, second[key], ({ text }) => text));
}

/** Counts clearly read letters, stopping as soon as they prove the page upright. */
async function countSureLetters(drafts) {
  let letterCount = 0;
  for (const { pendingReading } of drafts) {
    letterCount += sumBy((await pendingReading).filter(isSureArabic), ({ text }) => text.length);
    if (letterCount >= MIN_UPRIGHT_LETTER_COUNT) break;
  }
  return letterCount;
}

/** Queues a first Arabic reading of every crop, and of the flipped crops if that yields little. */
async function startUprightDrafts({ recognizeArabic }, crops) {
  const startDraft = (crop) => ({
    crop,
    pendingReading: readSpan(recognizeArabic, crop, getInkSpan(crop), ARABIC_FRAMINGS[0]),
  });
  const drafts = crops.map(startDraft);
  const letterCount = await countSureLetters(drafts);
  if (letterCount >= MIN_UPRIGHT_LETTER_COUNT) return drafts;
  const flippedDrafts = crops.map(flipCrop).map(startDraft);
  return (await countSureLetters(flippedDrafts)) > letterCount ? flippedDrafts : drafts;
}

async function rereadArabic({ recognizeArabic }, { crop, firstReading }, span) {
  if (!hasRoomForText(crop, span)) return [];
  const readings = [firstReading.filter(({ left, right }) => (left + right) / 2 > span.left)];
  readings.push(await readSpan(recognizeArabic, crop, span, ARABIC_FRAMINGS[1]));
  const [firstLetters, secondLetters] = readings.map((words) =>
    getText(words).replace(/[^ء-ي]/g, ''),
  );
  if (firstLetters !== secondLetters) {
    readings.push(await readSpan(recognizeArabic, crop, span, ARABIC_FRAMINGS[2]));
  }
  return readings;
}

/** Arabic words start at a line's right; each recogniser gets what the others leave unexplained. */
async function completeDraft(engines, { crop, pendingReading }) {
  const firstReading = await pendingReading;
  const { left, right } = getInkSpan(crop);

  const isKnownText = engines.isKnownText(getText(firstReading));
  const arabicWords = isKnownText
    ? firstReading.filter(({ text }) => /[ء-ي]/.test(text))
    : takeWhile(firstReading, isSureArabic);
  const lastArabicWord = arabicWords.at(-1);
  const otherSpan = {
    left,
    right: lastArabicWord ? findGapNear(crop, lastArabicWord.left) : right,
  };
  if (isKnownText && !hasRoomForText(crop, otherSpan)) {
    return { arabicReadings: [firstReading], latinWords: [], digitRuns: [], letterRuns: [] };
  }

  const latinWords = await readSpan(engines.recognizeLatin, crop, otherSpan, LATIN_FRAMING);

  const sureLatinWords = takeWhile(latinWords, isSureLatin);
  const latinEnd = getText(sureLatinWords).length >= 2 ? sureLatinWords.at(-1).right : left;
  const { digitRuns, letterRuns } = hasRoomForText(crop, { ...otherSpan, left: latinEnd })
    ? readDigits(crop)
    : { digitRuns: [], letterRuns: [] };

  const otherEnd = Math.max(latinEnd, ...digitRuns.filter(isSureNumber).map((run) => run.right));
  const arabicSpan = { left: otherEnd > left ? findGapNear(crop, otherEnd) : left, right };
  const arabicReadings = await rereadArabic(engines, { crop, firstReading }, arabicSpan);
  return { arabicReadings, latinWords, digitRuns, letterRuns };
}

function placeOnPage(crop, { arabicReadings, latinWords, digitRuns, letterRuns }) {
  const convertX = (x) => crop.centre.x + (x - crop.ink.x) / crop.scale;
  const placeSpan = (span) => ({ ...span, left: convertX(span.left), right: convertX(span.right) });
  return {
    ...placeSpan(getInkSpan(crop)),
    y: crop.centre.y,
    height: crop.ink.height / crop.scale,
    arabicReadings: arabicReadings.map((words) => words.map(placeSpan)),
    latinWords: latinWords.map(placeSpan),
    digitRuns: digitRuns.map(placeSpan),
    letterRuns: letterRuns.map(placeSpan),
  };
}

/**
 * Loads the OCR models and returns a function from a GreyImage to its Lines. A line whose first
 * reading satisfies `isKnownText` is not read again.
 */
export async function createLineReader({ isKnownText }) {
  const [recognizeArabic, detectText, recognizeLatin] = await Promise.all([
    createArabicRecognizer(),
    createTextDetector(),
    createLatinRecognizer(),
  ]);
  const engines = { recognizeArabic, recognizeLatin, isKnownText };

  return async function readLines(page) {
    const crops = cropLines(page, await findLines(page, detectText));
    const drafts = await startUprightDrafts(engines, crops);
    return Promise.all(
      drafts.map(async (draft) => placeOnPage(draft.crop, await completeDraft(engines, draft))),
    );
  };
}
