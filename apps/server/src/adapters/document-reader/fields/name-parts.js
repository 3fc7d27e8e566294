import { meanBy, sortBy, uniq } from 'es-toolkit';
import { NAME_PARTS } from '../vocabulary/person-names.js';
import { DOUBTFUL_CONFIDENCE } from './elect-value.js';
import { createMatchKey, getDistance } from './fuzzy-text.js';
import { getLatinSupport } from './transliteration.js';

const KNOWN_PARTS = uniq(NAME_PARTS).map((text) => ({ text, key: createMatchKey(text) }));
const KNOWN_LETTERS = new Set(KNOWN_PARTS.map(({ key }) => key.letters));

// Costs are in units of edit distance.
const MAX_CORRECTION_DISTANCE = 2;
const LETTERS_PER_CORRECTION = 1.5;
const MIN_DECISIVE_MARGIN = 0.4;
const MISSING_LETTER_DISCOUNT = 0.35;
const RESPELLING_COST = 0.05;

const RELIABLE_PART_CONFIDENCE = 0.9;

export function isKnownPart({ text }) {
  return KNOWN_LETTERS.has(createMatchKey(text).letters);
}

/** Tesseract drops the letters of ligatures (محمود to ممود) far more often than it invents any. */
function getMisreadingCost(observedKey, key) {
  const missingLetterCount = Math.max(key.letters.length - observedKey.letters.length, 0);
  return getDistance(observedKey, key) - MISSING_LETTER_DISCOUNT * missingLetterCount;
}

/** The more clearly a word was read, the less it takes to prefer it to a listed name. */
function getUnknownPartCost({ text, confidence }) {
  if (text.length <= 2) return MAX_CORRECTION_DISTANCE;
  return Math.min(0.45 + 5 * Math.max(0.9 - confidence, 0), MAX_CORRECTION_DISTANCE);
}

/** Tesseract often omits the dots of a final ي, which ends most family names that begin with ال. */
function restoreFinalDots(text) {
  return text.replace(/^(ال.+)ى$/, '$1ي');
}

function isReliable({ isKnown, distance, latinSupport }, margin, engineConfidence) {
  const isExact = distance === 0;
  const isConfirmed = latinSupport > 0;
  if (!isKnown) return isExact && isConfirmed && engineConfidence > 0.85;
  if (isExact && (isConfirmed || engineConfidence > 0.7)) return true;
  return margin >= MIN_DECISIVE_MARGIN && distance <= 0.5 + latinSupport;
}

/** Chooses the name part that best explains the `observations`, the readings of one printed word. */
export function resolveNamePart(observations, latinWords) {
  const observedKeys = observations.map(({ text }) => createMatchKey(text));
  const isNearObservation = ({ key }) =>
    observedKeys.some(
      (observedKey) =>
        getDistance(observedKey, key) <=
        Math.min(MAX_CORRECTION_DISTANCE, observedKey.letters.length / LETTERS_PER_CORRECTION),
    );
  const parts = [
    ...KNOWN_PARTS.filter(isNearObservation).map((part) => ({
      ...part,
      isKnown: true,
      baseCost: observations.some(({ text }) => text === part.text) ? 0 : RESPELLING_COST,
    })),
    ...observations
      .filter((word) => !isKnownPart(word))
      .map(({ text, confidence }) => ({
        text,
        key: createMatchKey(text),
        isKnown: false,
        baseCost: getUnknownPartCost({ text, confidence }),
      })),
  ];

  const candidates = parts.map((part) => {
    const distance = meanBy(observedKeys, (observedKey) =>
      getMisreadingCost(observedKey, part.key),
    );
    const latinSupport = getLatinSupport(part.text, latinWords);
    return { ...part, distance, latinSupport, cost: part.baseCost + distance - latinSupport };
  });
  const [best, ...others] = sortBy(candidates, ['cost']);
  const runnerUp = others.find(({ key }) => key.letters !== best.key.letters);
  const margin = (runnerUp?.cost ?? Infinity) - best.cost;
  const engineConfidence = Math.max(...observations.map(({ confidence }) => confidence));
  return {
    text: best.isKnown ? best.text : restoreFinalDots(best.text),
    isKnown: best.isKnown,
    confidence: isReliable(best, margin, engineConfidence)
      ? RELIABLE_PART_CONFIDENCE
      : DOUBTFUL_CONFIDENCE,
  };
}
