import { maxBy, minBy, sortBy, sumBy } from 'es-toolkit';
import { OTHER_PERSON_LABELS } from '../vocabulary/labels.js';
import { DOUBTFUL_CONFIDENCE } from './elect-value.js';
import { createMatchKey, getDistance } from './fuzzy-text.js';
import { isSameRow } from './layout.js';
import { isKnownPart, resolveNamePart } from './name-parts.js';
import { getLatinSupport, hasUnexplainedLatinWord } from './transliteration.js';
import { getGap, joinWords } from './words.js';

const NON_FINAL_PARTS = ['بن', 'بنت', 'آل', 'عبد', 'أبو'];
const LABEL_SCORE = 2.5;
const MIN_NAME_SCORE = 0.7;
const MAX_READING_DISTANCE = 2.5;
const MIN_USUAL_PART_COUNT = 3;

/** Removes a label that was too badly read to be recognised as one. */
function dropUnreadLabel(words) {
  const colonIndex = words.slice(0, -2).findLastIndex(({ hasColon }) => hasColon);
  if (colonIndex >= 0) return words.slice(colonIndex + 1);
  return words[0]?.text === 'اسم' ? words.slice(2) : words;
}

/** A single letter is noise at either end of a name, but a misread part inside it. */
function isNameWord({ text }, index, words) {
  const isInside = index > 0 && index < words.length - 1;
  return /^[ء-ي]+$/.test(text) && (text.length > 1 || isInside);
}

function getNameReadings({ arabicReadings }) {
  return arabicReadings
    .map(dropUnreadLabel)
    .map((words) => words.filter(isNameWord))
    .filter((words) => words.length > 0);
}

function scoreReading(words) {
  // Counting عبد would favour a reading that splits عبدالله in two.
  const isCounted = (word) => isKnownPart(word) && word.text !== 'عبد';
  return sumBy(words, (word) => (isCounted(word) ? 1 : -0.2) + word.confidence / 10);
}

function getBestReading(cell) {
  return maxBy(getNameReadings(cell), scoreReading) ?? [];
}

function scoreCell(cell) {
  const words = getBestReading(cell);
  return scoreReading(words) + (cell.label === 'name' && words.length > 1 ? LABEL_SCORE : 0);
}

/** Groups a cell's readings by printed word, following the reading that looks most like a name. */
function alignReadings(cell) {
  return getBestReading(cell).map(({ text, left }) =>
    getNameReadings(cell)
      .map((words) => minBy(words, (word) => Math.abs(word.left - left)))
      .filter(
        (word) =>
          getDistance(createMatchKey(word.text), createMatchKey(text)) <= MAX_READING_DISTANCE,
      ),
  );
}

/** Returns `nameCell` with the rest of a name that is split along its row or wraps, in order. */
function collectNameCells(nameCell, cells) {
  const isBeside = (cell) =>
    isSameRow(cell, nameCell, 0.4) && getGap(cell, nameCell) < 1.2 * nameCell.height;
  const isWrapped = (cell) => isSameRow(cell, nameCell, 2) && getGap(cell, nameCell) < 0;
  const isContinuation = (cell) => {
    const words = getBestReading(cell);
    const clearParts = words.filter(
      (word) => isKnownPart(word) && word.confidence > 0.6 && word.text.length > 2,
    );
    return (
      [undefined, nameCell.label].includes(cell.label) &&
      (isBeside(cell) || isWrapped(cell)) &&
      clearParts.includes(words[0]) &&
      clearParts.length >= words.length / 2
    );
  };
  return sortBy(
    cells.filter((cell) => cell === nameCell || isContinuation(cell)),
    [({ y }) => Math.round((y - nameCell.y) / nameCell.height), ({ right }) => -right],
  );
}

/** Returns the words of the name's Latin spelling, if one is printed near it. */
function findLatinName(nameCell, cells) {
  const getLatinWords = (cell) =>
    cell.latinWords
      .filter(({ text, confidence }) => /^[A-Z]\D/.test(text) && confidence > 0.4)
      .map(({ text }) => text);
  const arabicWords = getBestReading(nameCell);
  return cells
    .filter((cell) => cell !== nameCell && isSameRow(cell, nameCell, 3))
    .map(getLatinWords)
    .filter((latinWords) =>
      arabicWords.some(({ text }) => text.length > 3 && getLatinSupport(text, latinWords) > 0),
    )
    .flat();
}

/** Extracts the holder's name, which often has no label, as the text richest in known name parts. */
export function extractPersonName(layout) {
  const cells = layout.cells.filter(({ label }) => !OTHER_PERSON_LABELS.includes(label));
  const nameCell = maxBy(cells, scoreCell);
  if (!nameCell || scoreCell(nameCell) < MIN_NAME_SCORE) return undefined;

  const latinWords = findLatinName(nameCell, cells);
  const parts = collectNameCells(nameCell, cells)
    .flatMap(alignReadings)
    .map((observations) => resolveNamePart(observations, latinWords));
  if (parts.length < 2) return undefined;

  const { text, confidence } = joinWords(parts);
  const mayBeIncomplete =
    parts.length < MIN_USUAL_PART_COUNT ||
    NON_FINAL_PARTS.includes(parts.at(-1).text) ||
    hasUnexplainedLatinWord(text.split(' '), latinWords);
  return { value: text, confidence: mayBeIncomplete ? DOUBTFUL_CONFIDENCE : confidence };
}
