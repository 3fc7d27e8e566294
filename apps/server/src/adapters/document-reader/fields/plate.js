import { convertLatinPlateLetters, parsePlateLetters } from '@mizalla/rules/plate';
import { maxBy, sortBy, uniq } from 'es-toolkit';
import { electValue, UNLABELLED_CEILING } from './elect-value.js';
import { isSameRow } from './layout.js';
import { getNumbers } from './numbers.js';
import { getGap, getWordRuns, isWithin, joinWords } from './words.js';

const NUMBER_PATTERN = /^[1-9]\d{0,3}$/;
const LATIN_PLATE_PATTERNS = [
  /^(?<number>[1-9]\d{0,3})(?<letters>[A-Z]{3})$/,
  /^(?<letters>[A-Z]{3})(?<number>[1-9]\d{0,3})$/,
];
const LETTER_COUNT = 3;
const MIN_LATIN_CONFIDENCE = 0.4;
const MAX_PART_GAP = 3;
// A plate has no check digit and no fixed length, so a missed or invented digit goes unnoticed.
const READING_RELIABILITY = 0.95;
const SINGLE_DIGIT_RELIABILITY = 0.6;
// Tesseract is trained on joined words and often misreads isolated letters.
const TESSERACT_LETTERS_CONFIDENCE = 0.2;

/** Groups cells that follow each other on a row, since a plate's parts are widely spaced. */
function groupIntoRows(cells) {
  const rows = [];
  for (const cell of sortBy(cells, ['left'])) {
    const isAdjacent = (other) =>
      isSameRow(cell, other, 0.5) && getGap(cell, other) < MAX_PART_GAP * cell.height;
    const row = rows.find((candidate) => isAdjacent(candidate.at(-1)));
    if (row) row.push(cell);
    else rows.push([cell]);
  }
  return rows;
}

function findLatinPlate(row) {
  const words = row.flatMap(({ latinWords }) => latinWords);
  // A lone lower-case letter is either an artefact or a misread capital, so both are tried.
  const capitalWords = words.filter(({ text }) => !/^[a-z]$/.test(text));
  const plates = [...getWordRuns(capitalWords), ...getWordRuns(words)]
    .map((run) => joinWords(run, ''))
    .map((run) => ({ ...run, text: run.text.replace(/[a-z]/, (letter) => letter.toUpperCase()) }))
    .flatMap((run) =>
      LATIN_PLATE_PATTERNS.map((pattern) => ({ ...run, ...pattern.exec(run.text)?.groups })),
    )
    .filter(({ letters, confidence }) => letters && confidence > MIN_LATIN_CONFIDENCE)
    .map((plate) => ({ ...plate, letters: convertLatinPlateLetters(plate.letters) }))
    .filter(({ letters }) => letters);
  return maxBy(plates, ({ text, confidence }) => text.length * Math.sqrt(confidence));
}

function getTesseractLetterVotes(row) {
  const values = row
    .flatMap(({ arabicReadings }) => arabicReadings)
    .map((words) => words.filter(({ text }) => /^\D{1,3}$/.test(text)).slice(0, LETTER_COUNT))
    .map((words) => parsePlateLetters(joinWords(words).text))
    .filter(({ value, warning }) => value && !warning)
    .map(({ value }) => value);
  return uniq(values).map((value) => ({ value, confidence: TESSERACT_LETTERS_CONFIDENCE }));
}

/** Some plate letters look like digits (ا, ه, و), so a lone digit counts only as a last resort. */
function getNumberVotes(numbers) {
  const longerNumbers = numbers.filter(({ text }) => text.length > 1);
  if (longerNumbers.length > 0)
    return longerNumbers.map(({ text, confidence }) => ({ value: text, confidence }));
  return numbers.map(({ text, confidence }) => ({
    value: text,
    confidence: confidence * SINGLE_DIGIT_RELIABILITY,
  }));
}

function getRowVotes(row) {
  const isLabelled = row.some(({ label }) => label);
  const latinPlate = findLatinPlate(row);
  const isOutsideLatinPlate = (word) => !latinPlate || !isWithin(word, latinPlate);

  const letterVotes = row
    .flatMap(({ letterRuns }) => letterRuns)
    .filter((run) => run.text.length === LETTER_COUNT && isOutsideLatinPlate(run))
    .map(({ text, confidence }) => ({ value: [...text].reverse().join(''), confidence }));
  const numbers = (isLabelled || letterVotes.length > 0 ? row : [])
    .flatMap(getNumbers)
    .filter((number) => NUMBER_PATTERN.test(number.text) && isOutsideLatinPlate(number));
  const numberVotes = getNumberVotes(numbers);
  if (isLabelled) letterVotes.push(...getTesseractLetterVotes(row));
  if (latinPlate) {
    letterVotes.push({ value: latinPlate.letters, confidence: latinPlate.confidence });
    numberVotes.push({ value: latinPlate.number, confidence: latinPlate.confidence });
  }

  const weighVote = ({ value, confidence }) => ({
    value,
    confidence: confidence * READING_RELIABILITY,
    ceiling: isLabelled ? 1 : UNLABELLED_CEILING,
  });
  return { letterVotes: letterVotes.map(weighVote), numberVotes: numberVotes.map(weighVote) };
}

/** A VIN contains runs that look like a plate. */
function hasLongLatinText({ latinWords }) {
  return /[A-Z\d]{12}/.test(joinWords(latinWords, '').text);
}

/** Extracts the plate from its Latin and Arabic forms, which confirm each other. */
export function extractPlate({ cells }) {
  const candidateCells = cells.filter((cell) =>
    cell.label ? cell.label === 'plate' : !hasLongLatinText(cell),
  );
  const rowVotes = groupIntoRows(candidateCells).map(getRowVotes);
  return {
    plateLetters: electValue(rowVotes.flatMap(({ letterVotes }) => letterVotes)),
    plateNumber: electValue(rowVotes.flatMap(({ numberVotes }) => numberVotes)),
  };
}
