import { medianBy, minBy, sumBy } from 'es-toolkit';
import { LABELS } from '../vocabulary/labels.js';
import { findCaptions } from './captions.js';
import { cleanArabicWords, getCentre, getGap, isWithin, splitLatinWord } from './words.js';

/**
 * @typedef {Line & {label?: string}} Cell The part of a line that is not a label or heading.
 *   `label` is the key in LABELS of the label that introduces it.
 */

// Distances are in line heights.
const MAX_ROW_OFFSET = 0.8;
const MAX_STACK_OFFSET = 2.8;
const MAX_CONTINUATION_OFFSET = 1.9;
const MIN_CELL_WIDTH = 0.5;

function getRowOffset(first, second) {
  return (second.y - first.y) / Math.max(first.height, second.height);
}

export function isSameRow(first, second, maxOffset = MAX_ROW_OFFSET) {
  return Math.abs(getRowOffset(first, second)) < maxOffset;
}

function hasText({ arabicReadings, latinWords, digitRuns, letterRuns }) {
  const words = [...arabicReadings, latinWords, digitRuns, letterRuns].flat();
  return words.some(({ text, confidence }) => text.length * confidence > 0.9 || text.length > 2);
}

function splitIntoCells(line, captions) {
  if (captions.length === 0) return [line];
  const lefts = [line.left, ...captions.map(({ right }) => right)];
  const rights = [...captions.map(({ left }) => left), line.right];
  return lefts
    .map((left, index) => ({ left, right: rights[index] }))
    .filter(({ left, right }) => right - left > MIN_CELL_WIDTH * line.height)
    .map((span) => {
      const selectWords = (words) => words.filter((word) => isWithin(word, span));
      return {
        ...line,
        ...span,
        arabicReadings: line.arabicReadings.map(selectWords),
        latinWords: selectWords(line.latinWords),
        digitRuns: selectWords(line.digitRuns),
        letterRuns: selectWords(line.letterRuns),
      };
    })
    .filter(hasText);
}

/** An Arabic label's value is on its left. An English one may be part of a right-to-left layout. */
function findRowNeighbour(label, items) {
  const neighbours = items.filter(
    (item) =>
      item.name !== label.name &&
      isSameRow(label, item) &&
      (!label.isArabic || getCentre(item) < getCentre(label)),
  );
  const nearest = minBy(neighbours, (item) => getGap(label, item));
  const nearestColumn = neighbours.filter((item) => getGap(item, nearest) < 0);
  return minBy(nearestColumn, (item) => Math.abs(item.y - label.y));
}

/** Returns the nearest of `items` above `target`, or below it if `direction` is -1. */
function findStackNeighbour(target, items, direction, maxOffset = MAX_STACK_OFFSET) {
  const getOffset = (item) => direction * getRowOffset(item, target);
  const neighbours = items.filter(
    (item) => getGap(item, target) < 0 && getOffset(item) > 0.3 && getOffset(item) < maxOffset,
  );
  return minBy(neighbours, (item) => Math.abs(item.y - target.y));
}

/** Returns -1 for the few documents that print their labels under the values, otherwise 1. */
function detectStackDirection(labels, cells) {
  const isUnderValue = (label) => {
    const [above, below] = [1, -1].map((direction) => findStackNeighbour(label, cells, direction));
    return (
      !cells.includes(label.rowNeighbour) &&
      Boolean(above) &&
      (!below || label.y - above.y < 0.8 * (below.y - label.y))
    );
  };
  return sumBy(labels, isUnderValue) > 0.6 * labels.length ? -1 : 1;
}

function assignLabels(cells, captions) {
  const items = [...cells, ...captions];
  const labels = captions
    .filter(({ name }) => name in LABELS)
    .map((label) => ({ ...label, rowNeighbour: findRowNeighbour(label, items) }));
  const direction = detectStackDirection(labels, cells);

  const findRowLabel = (cell) =>
    minBy(
      labels.filter(({ rowNeighbour }) => rowNeighbour === cell),
      (label) =>
        getGap(label, cell) / cell.height +
        10 * Math.abs(getRowOffset(label, cell)) -
        Math.min(label.score, 6),
    );
  const findStackLabel = (cell) => findStackNeighbour(cell, labels, direction);
  // A value may take a second row, for the other script or because it is long.
  const findContinuedLabel = (cell) => {
    const previousCell = findStackNeighbour(cell, cells, direction, MAX_CONTINUATION_OFFSET);
    return previousCell && !findRowLabel(previousCell) ? findStackLabel(previousCell) : undefined;
  };
  return cells.map((cell) => {
    const label = findRowLabel(cell) ?? findStackLabel(cell) ?? findContinuedLabel(cell);
    return { ...cell, label: label?.name };
  });
}

/**
 * Separates labels and headings from the values, and ties each value to the label beside it, or
 * failing that to the one above it.
 * @returns {{captionNames: Set<string>, cells: Cell[]}}
 */
export function analyzeLayout(rawLines) {
  const medianHeight = medianBy(rawLines, ({ height }) => height);
  const lines = rawLines.map((line) => ({
    ...line,
    // Digits and capitals have no descenders, so their ink understates the row's height.
    height: Math.max(line.height, medianHeight),
    arabicReadings: line.arabicReadings.map(cleanArabicWords),
    latinWords: line.latinWords.flatMap(splitLatinWord),
  }));
  const captionsByLine = lines.map(findCaptions);
  const captions = captionsByLine.flat();
  const cells = lines.flatMap((line, index) => splitIntoCells(line, captionsByLine[index]));
  return {
    captionNames: new Set(captions.map(({ name }) => name)),
    cells: assignLabels(cells, captions),
  };
}
