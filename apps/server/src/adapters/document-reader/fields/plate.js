import { convertLatinPlateLetters, parsePlateLetters } from '@mizalla/rules/plate';
import { electValue } from './elect-value.js';
import { isSameRow } from './layout.js';
import { getNumbers } from './numbers.js';
import { getGap, getWordRuns, isWithin, joinWords } from './words.js';
import { maxBy } from 'es-toolkit';

const LATIN_ROW_PATTERNS = [
  /^(?<number>[1-9]\d{0,3})(?<letters>[A-Z]{3})$/i,
  /^(?<letters>[A-Z]{3})(?<number>[1-9]\d{0,3})$/i,
];
const MAX_LATIN_ROW_WORDS = 7;
const MIN_LATIN_CONFIDENCE = 0.4;
const MAX_PART_GAP = 3;
// Tesseract is trained on joined words and often misreads isolated letters.
const ARABIC_READING_CONFIDENCE = 0.25;

function readLatinRow({ latinWords }) {
  const rows = getWordRuns(latinWords, MAX_LATIN_ROW_WORDS)
    .map((words) => joinWords(words, ''))
    .flatMap((row) =>
      LATIN_ROW_PATTERNS.map((pattern) => ({ ...row, ...pattern.exec(row.text)?.groups })),
    )
    .filter(
      ({ letters, confidence }) =>
        letters && convertLatinPlateLetters(letters) && confidence > MIN_LATIN_CONFIDENCE,
    );
  return maxBy(rows, ({ text, confidence }) => text.length * Math.sqrt(confidence));
}

function getCellVotes(cell) {
  const latinRow = readLatinRow(cell);
  const isOutsideLatinRow = (word) => !latinRow || !isWithin(word, latinRow);
  const letterRuns = cell.letterRuns.filter(
    (run) => run.text.length === 3 && isOutsideLatinRow(run),
  );
  const letterVotes = letterRuns.map(({ text, confidence }) => ({
    value: [...text].reverse().join(''),
    confidence: confidence * 0.9,
  }));
  const numberVotes = [];

  if (latinRow) {
    const { letters, number, confidence } = latinRow;
    letterVotes.push({ value: convertLatinPlateLetters(letters), confidence });
    numberVotes.push({ value: number, confidence: confidence * 0.97 });
  }
  if (cell.label === 'plate' || letterRuns.length > 0) {
    const numbers = getNumbers(cell).filter(
      (number) => /^[1-9]\d{0,3}$/.test(number.text) && isOutsideLatinRow(number),
    );
    numberVotes.push(
      ...numbers.map(({ text, confidence }) => ({
        value: text,
        confidence: confidence * (text.length > 1 ? 1 : 0.6),
      })),
    );
  }
  if (cell.label === 'plate') {
    const values = cell.arabicReadings
      .map((words) =>
        parsePlateLetters(
          joinWords(words.filter(({ text }) => /^\D{1,3}$/.test(text)).slice(0, 3)).text,
        ),
      )
      .filter(({ value, warning }) => value && !warning)
      .map(({ value }) => value);
    letterVotes.push(
      ...[...new Set(values)].map((value) => ({ value, confidence: ARABIC_READING_CONFIDENCE })),
    );
  }
  const addCeiling = (vote) => ({ ...vote, ceiling: cell.label === 'plate' ? 1 : 0.85 });
  return { letterVotes: letterVotes.map(addCeiling), numberVotes: numberVotes.map(addCeiling) };
}

/** Extracts the plate from its Latin and Arabic rows, which confirm each other. */
export function extractPlate({ cells }) {
  const labelledCells = cells.filter(({ label }) => label === 'plate');
  const continuesPlate = (cell) =>
    labelledCells.some(
      (other) => isSameRow(cell, other) && getGap(cell, other) < MAX_PART_GAP * cell.height,
    );
  const otherCells = cells
    .filter(({ label }) => !label)
    .map((cell) => (continuesPlate(cell) ? { ...cell, label: 'plate' } : cell));

  const votes = [...labelledCells, ...otherCells].map(getCellVotes);
  return {
    plateLetters: electValue(votes.flatMap(({ letterVotes }) => letterVotes)),
    plateNumber: electValue(votes.flatMap(({ numberVotes }) => numberVotes)),
  };
}
