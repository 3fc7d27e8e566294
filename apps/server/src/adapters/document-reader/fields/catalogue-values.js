import {
  findCatalogueEntry,
  findMakeByVin,
  VEHICLE_COLOURS,
} from '@mizalla/rules/vehicle-catalogue';
import { VEHICLE_MAKES } from '@mizalla/rules/vehicle-makes';
import { maxBy } from 'es-toolkit';
import { LICENSE_TYPES } from '../vocabulary/license-types.js';
import { DOUBTFUL, electValue } from './elect-value.js';
import { findPhrases, indexPhrases } from './find-phrases.js';
import { isArabic } from './fuzzy-text.js';
import { joinWords } from './words.js';

const CLEAR_CONFIDENCE = 0.8;
const MAX_UNLISTED_WORD_COUNT = 4;
const MIN_UNLABELLED_SCORE = 3;

/** Returns the cell's Arabic text if two readings agree on it and one of them is confident. */
function getClearText({ arabicReadings }) {
  const readings = arabicReadings.map((words) => joinWords(words));
  const isRepeated = (reading) =>
    readings.some((other) => other !== reading && other.text === reading.text);
  return readings.find(
    (reading) =>
      isArabic(reading.text) && reading.confidence >= CLEAR_CONFIDENCE && isRepeated(reading),
  )?.text;
}

function getMatchConfidence({ distance, phrase }) {
  return Math.max(0.95 - (1.5 * distance) / phrase.key.letters.length, 0.2);
}

function findEntry(readings, phrases, isLabelled) {
  const matches = readings
    .flatMap((words) => findPhrases(words, phrases))
    .filter(({ score }) => isLabelled || score >= MIN_UNLABELLED_SCORE);
  return maxBy(matches, ({ score }) => score);
}

/** Transliterated names vary in their long vowels, hamzas and spaces: شفروليه, شيفروليه. */
function isSpellingVariant(text, name) {
  const getStem = (spelling) =>
    spelling
      .replace(/[أإآ]/g, 'ا')
      .replace(/ /g, '')
      .replace(/(?<=.)[اوي](?=.)/g, '');
  return getStem(text) === getStem(name);
}

function getPrintedSpelling(match, clearText) {
  const { name } = match.phrase.entry;
  if (clearText && isSpellingVariant(clearText, name)) return clearText;
  const isPrintedAsOneWord = match.words.length === 1 && /^\S{4,} \S{4,}$/.test(name);
  return isPrintedAsOneWord ? name.replace(' ', '') : name;
}

function readArabicValue(cell, phrases, isTransliterated) {
  const match = findEntry(cell.arabicReadings, phrases, cell.label);
  const clearText = getClearText(cell);
  if (match) {
    const { entry } = match.phrase;
    const value = isTransliterated ? getPrintedSpelling(match, clearText) : entry.name;
    if (value === clearText) return { value, confidence: 0.95, entry };
    const isOtherValue =
      clearText && cell.label && (match.distance > 1 || clearText.length > value.length + 2);
    if (!isOtherValue) return { value, confidence: getMatchConfidence(match), entry };
  }
  if (!cell.label) return undefined;
  const readings = cell.arabicReadings
    .filter((words) => words.length <= MAX_UNLISTED_WORD_COUNT)
    .map((words) => joinWords(words))
    .filter(({ text, confidence }) => /^[ء-ي]{2}/.test(text) && confidence > 0.4);
  if (readings.length === 0) return undefined;
  if (clearText) return { value: clearText, confidence: 0.65, entry: match?.phrase.entry };
  const { text, confidence } = maxBy(readings, (reading) => reading.confidence);
  return { value: text, confidence: confidence / 2 };
}

/** Extracts a value that is usually one of `entries`, printed in Arabic, English or both. */
function extractCatalogueValue(
  { cells },
  { labels, entries, isTransliterated = false, unlabelledCeiling = 0.8, expectedEntry },
) {
  const arabicPhrases = indexPhrases(entries.map((entry) => ({ text: entry.name, entry })));
  const englishPhrases = indexPhrases(entries.map((entry) => ({ text: entry.englishName, entry })));
  const candidateCells = cells.filter(({ label }) => !label || labels.includes(label));
  const getCeiling = (cell) => (cell.label ? 1 : unlabelledCeiling);

  const arabicVotes = candidateCells
    .map((cell) => ({
      ...readArabicValue(cell, arabicPhrases, isTransliterated),
      ceiling: getCeiling(cell),
    }))
    .filter(({ value }) => value);
  const getPrintedName = ({ name, englishName }) =>
    maxBy(
      arabicVotes.filter(({ entry }) => entry?.englishName === englishName),
      ({ confidence }) => confidence,
    )?.value ?? name;
  const englishVotes = candidateCells.flatMap((cell) => {
    const match = findEntry([cell.latinWords], englishPhrases, cell.label);
    if (!match || (match.score <= MIN_UNLABELLED_SCORE && match.confidence < 0.9)) return [];
    return {
      value: getPrintedName(match.phrase.entry),
      confidence: getMatchConfidence(match),
      ceiling: getCeiling(cell),
    };
  });
  const priorVotes = expectedEntry
    ? [{ value: getPrintedName(expectedEntry), confidence: 0.4 }]
    : [];
  return electValue([...arabicVotes, ...englishVotes, ...priorVotes]);
}

export function extractLicenseType(layout) {
  return extractCatalogueValue(layout, { labels: ['licenseType', 'type'], entries: LICENSE_TYPES });
}

export function extractColour(layout) {
  return extractCatalogueValue(layout, { labels: ['colour'], entries: VEHICLE_COLOURS });
}

export function extractMake(layout, vin) {
  return extractCatalogueValue(layout, {
    labels: ['make'],
    entries: VEHICLE_MAKES,
    isTransliterated: true,
    expectedEntry: findMakeByVin(vin),
  });
}

export function extractModel(layout, makeName) {
  const make = findCatalogueEntry(VEHICLE_MAKES, makeName);
  return extractCatalogueValue(layout, {
    labels: ['model', 'type'],
    entries: make?.models ?? VEHICLE_MAKES.flatMap(({ models }) => models),
    isTransliterated: true,
    unlabelledCeiling: make ? 0.8 : DOUBTFUL,
  });
}
