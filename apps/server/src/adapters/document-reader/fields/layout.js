import { minBy, sortBy } from 'es-toolkit';
import { HEADINGS, LABELS } from '../vocabulary/labels.js';
import { findPhrases, indexPhrases } from './find-phrases.js';
import { isArabic } from './fuzzy-text.js';
import { cleanArabicWords, getCentre, getGap, isWithin, splitLatinWord } from './words.js';

/**
 * @typedef {Line & {label?: string}} Cell The part of a line that is not a label or heading.
 *   `label` is the key in LABELS of the label that introduces it.
 */

const CAPTION_PHRASES = indexPhrases(
  Object.entries({ ...LABELS, ...HEADINGS }).flatMap(([name, texts]) =>
    texts.map((text) => ({ name, text })),
  ),
);

// Distances are in line heights.
const MAX_ROW_OFFSET = 0.85;
const MAX_STACK_OFFSET = 2.8;
const MIN_CELL_WIDTH = 0.5;
const LABEL_BELOW_PENALTY = 1.5;
const MIN_SHORT_CAPTION_CONFIDENCE = 0.6;

function getRowOffset(first, second) {
  return (second.y - first.y) / Math.max(first.height, second.height);
}

export function isSameRow(first, second) {
  return Math.abs(getRowOffset(first, second)) < MAX_ROW_OFFSET;
}

/** Returns the labels and headings printed on `line`. */
function findCaptions(line) {
  const matches = [...line.arabicReadings, line.latinWords]
    .flatMap((words) => findPhrases(words, CAPTION_PHRASES))
    .filter(({ score, confidence }) => score > 3 || confidence >= MIN_SHORT_CAPTION_CONFIDENCE);
  const captions = [];
  for (const match of sortBy(matches, [({ score }) => -score])) {
    if (captions.some((caption) => isWithin(match, caption) || isWithin(caption, match))) continue;
    const { left, right, phrase, score } = match;
    captions.push({
      name: phrase.name,
      isArabic: isArabic(phrase.text),
      score,
      left,
      right,
      y: line.y,
      height: line.height,
    });
  }
  return sortBy(captions, ['left']);
}

function splitIntoCells(line, captions) {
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
    .filter(
      (cell) =>
        [...cell.arabicReadings, cell.latinWords, cell.digitRuns, cell.letterRuns].flat().length >
        0,
    );
}

/** An Arabic label's value is on its left. An English one may be part of a right-to-left layout. */
function findRowNeighbour(label, items) {
  const neighbours = items.filter(
    (item) =>
      item.name !== label.name &&
      isSameRow(label, item) &&
      (!label.isArabic || getCentre(item) < getCentre(label)),
  );
  return minBy(neighbours, (item) => getGap(label, item) + Math.abs(item.y - label.y));
}

function findStackedLabel(cell, labels) {
  const getCost = (label) => {
    const offset = getRowOffset(label, cell);
    return offset > 0 ? offset : -offset * LABEL_BELOW_PENALTY;
  };
  const stackedLabels = labels.filter(
    (label) => getGap(label, cell) < 0 && getCost(label) < MAX_STACK_OFFSET,
  );
  return minBy(stackedLabels, getCost);
}

/**
 * Separates labels and headings from the values, and ties each value to the label beside it, or
 * failing that to the one above or below it.
 * @returns {{captionNames: Set<string>, cells: Cell[]}}
 */
export function analyzeLayout(rawLines) {
  const lines = rawLines.map((line) => ({
    ...line,
    arabicReadings: line.arabicReadings.map(cleanArabicWords),
    latinWords: line.latinWords.flatMap(splitLatinWord),
  }));
  const captionsByLine = lines.map(findCaptions);
  const captions = captionsByLine.flat();
  const cells = lines.flatMap((line, index) => splitIntoCells(line, captionsByLine[index]));
  const labels = captions
    .filter(({ name }) => name in LABELS)
    .map((label) => ({ ...label, rowNeighbour: findRowNeighbour(label, [...cells, ...captions]) }));

  const findLabel = (cell) => {
    const rowLabels = labels.filter(({ rowNeighbour }) => rowNeighbour === cell);
    return (
      minBy(rowLabels, (label) => getGap(label, cell) / cell.height - label.score) ??
      findStackedLabel(cell, labels)
    );
  };
  return {
    captionNames: new Set(captions.map(({ name }) => name)),
    cells: cells.map((cell) => ({ ...cell, label: findLabel(cell)?.name })),
  };
}
