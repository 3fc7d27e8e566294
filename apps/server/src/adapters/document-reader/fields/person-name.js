import { maxBy, meanBy, minBy, sortBy, sumBy, uniq } from 'es-toolkit';
import { NAME_PARTS } from '../vocabulary/person-names.js';
import { DOUBTFUL } from './elect-value.js';
import { createMatchKey, getDistance } from './fuzzy-text.js';
import { isSameRow } from './layout.js';
import { getArabicConsonants, getLatinConsonants } from './transliteration.js';
import { getGap, joinWords } from './words.js';

const KNOWN_PARTS = uniq(NAME_PARTS).map((text) => ({ text, key: createMatchKey(text) }));
const KNOWN_LETTERS = new Set(KNOWN_PARTS.map(({ key }) => key.letters));

const MAX_CORRECTION_DISTANCE = 2;
const UNKNOWN_PART_COST = 1.2;
const MAX_WORD_GAP = 1.2;

const isKnownPart = ({ text }) => KNOWN_LETTERS.has(createMatchKey(text).letters);

/** Chooses the name part that best explains the `observations` of one printed word. */
function resolvePart(observations, latinConsonants) {
  const keys = observations.map(({ text }) => createMatchKey(text));
  const knownCandidates = KNOWN_PARTS.filter((part) =>
    keys.some(
      (key) =>
        getDistance(key, part.key) <= Math.min(MAX_CORRECTION_DISTANCE, key.letters.length / 2.5),
    ),
  ).map((part) => ({ ...part, baseCost: 0 }));
  const unknownCandidates = observations
    .filter((word) => !isKnownPart(word))
    .map(({ text, confidence }) => ({
      text,
      key: createMatchKey(text),
      baseCost: UNKNOWN_PART_COST + 2 * (0.8 - Math.max(confidence, 0.4)),
    }));

  const candidates = [...knownCandidates, ...unknownCandidates].map(({ text, key, baseCost }) => {
    const consonants = getArabicConsonants(text);
    const isConfirmed = latinConsonants.includes(consonants);
    const distance = meanBy(keys, (observedKey) => getDistance(observedKey, key));
    const spellingCost = observations.some((word) => word.text === text) ? 0 : 0.05;
    const cost =
      baseCost + distance + spellingCost - (isConfirmed ? 0.5 + 0.15 * consonants.length : 0);
    return { text, key, cost, distance, isConfirmed, isKnown: baseCost === 0 };
  });
  const [best, ...others] = sortBy(candidates, ['cost']);
  const margin =
    (others.find(({ key }) => key.letters !== best.key.letters)?.cost ?? Infinity) - best.cost;
  const engineConfidence = Math.max(...observations.map(({ confidence }) => confidence));

  let confidence = DOUBTFUL;
  if (best.isKnown && best.distance === 0 && (best.isConfirmed || engineConfidence > 0.7))
    confidence = 0.95;
  else if (best.isKnown && margin >= 0.3 && best.distance <= (best.isConfirmed ? 1 : 0.5))
    confidence = 0.8;
  else if (best.distance === 0 && best.isConfirmed && engineConfidence > 0.85) confidence = 0.75;
  return { text: best.text, confidence };
}

function getNameReadings({ arabicReadings }) {
  return arabicReadings.map((words) => words.filter(({ text }) => /^[ء-ي]{2,}$/.test(text)));
}

function scoreReading(words) {
  return sumBy(words, (word) => (isKnownPart(word) ? 1 : -0.2) + word.confidence / 10);
}

function scoreCell(cell) {
  const readings = getNameReadings(cell).filter((words) => words.length > 0);
  return Math.max(...readings.map(scoreReading)) + (cell.label === 'name' ? 2.5 : 0);
}

/** Groups a cell's readings by printed word, following the reading that looks most like a name. */
function alignReadings(cell) {
  const readings = getNameReadings(cell);
  const baseReading = maxBy(readings, scoreReading) ?? [];
  return baseReading.map((baseWord) =>
    readings
      .map((words) => minBy(words, (word) => Math.abs(word.left - baseWord.left)))
      .filter(
        (word) =>
          word && getDistance(createMatchKey(word.text), createMatchKey(baseWord.text)) <= 2.5,
      ),
  );
}

/** Extracts the holder's name, which often has no label, as the text richest in known name parts. */
export function extractPersonName({ cells }) {
  const candidateCells = cells.filter(({ label }) => !['employer', 'vehicleUser'].includes(label));
  const nameCell = maxBy(candidateCells, scoreCell);
  if (!nameCell || scoreCell(nameCell) < 1.5) return undefined;

  const isContinuation = (cell) =>
    [undefined, nameCell.label].includes(cell.label) &&
    isSameRow(cell, nameCell) &&
    getGap(cell, nameCell) < MAX_WORD_GAP * nameCell.height &&
    scoreCell(cell) > 0;
  const nameCells = sortBy(candidateCells.filter(isContinuation), [({ right }) => -right]);
  const latinWords = cells
    .filter((cell) => Math.abs(cell.y - nameCell.y) < 3 * nameCell.height)
    .flatMap((cell) => cell.latinWords)
    .filter(({ text, confidence }) => confidence > 0.5 || text.length > 5);
  const latinConsonants = getLatinConsonants(joinWords(latinWords).text);

  const parts = nameCells
    .flatMap(alignReadings)
    .map((observations) => resolvePart(observations, latinConsonants));
  if (parts.length < 2) return undefined;
  const { text, confidence } = joinWords(parts);
  return {
    value: text,
    confidence: parts.length < 3 ? Math.min(confidence, DOUBTFUL) : confidence,
  };
}
