import { compact, maxBy } from 'es-toolkit';
import { electValue, UNLABELLED_CEILING } from './elect-value.js';
import { findPhrases, indexPhrases } from './find-phrases.js';
import { isArabic } from './fuzzy-text.js';
import { getNumbers } from './numbers.js';
import { getCentre, isWithin, joinWords } from './words.js';

const CLEAR_ARABIC_CONFIDENCE = 0.8;
const CLEAR_LATIN_CONFIDENCE = 0.9;
const EXACT_MATCH_CONFIDENCE = 0.95;
const UNLISTED_VALUE_CONFIDENCE = 0.65;
const EXPECTED_ENTRY_CONFIDENCE = 0.4;
const MAX_UNLISTED_WORD_COUNT = 4;
// Beside its label, a value competes with few others and may be matched more loosely.
const LABELLED_EXTRA_DISTANCE = 0.5;
const MIN_UNLABELLED_SCORE = 3;

const getDigits = (text) => text.replace(/\D/g, '');

/** Completes Tesseract's readings with the number that ends names such as مازدا 6. */
function getArabicReadings(cell) {
  const numbers = getNumbers(cell).filter(({ confidence }) => confidence > 0.8);
  const isMisreadNumber = (word) =>
    word.text.length === 1 && numbers.some((number) => isWithin(word, number));
  const isClearNumber = ({ text, confidence }) => /^\d+$/.test(text) && confidence >= 0.85;
  return cell.arabicReadings.flatMap((words) => {
    const arabicWords = words.filter((word) => isArabic(word.text) && !isMisreadNumber(word));
    if (arabicWords.length === 0) return [];
    const finalNumber = [...numbers, ...words.filter(isClearNumber)].find(
      (number) => getCentre(number) < arabicWords.at(-1).left,
    );
    return [compact([...arabicWords, finalNumber])];
  });
}

/** Returns the text on which two readings agree, if one of them is confident. */
function getClearText(readings) {
  const texts = readings.map((words) => joinWords(words));
  const isRepeated = (first) =>
    texts.some((second) => second !== first && second.text === first.text);
  return texts.find((text) => text.confidence >= CLEAR_ARABIC_CONFIDENCE && isRepeated(text))?.text;
}

function findBestMatch(readings, phrases, label) {
  const matches = readings
    .flatMap((words) => findPhrases(words, phrases, label ? LABELLED_EXTRA_DISTANCE : 0))
    .filter(({ text, phrase }) => getDigits(text) === getDigits(phrase.text))
    .filter(({ score }) => score >= (label ? 0.5 : MIN_UNLABELLED_SCORE));
  return maxBy(matches, ({ score }) => score);
}

function getMatchConfidence({ distance, phrase }) {
  return EXACT_MATCH_CONFIDENCE - (1.5 * distance) / phrase.key.letters.length;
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
  const isCompound = /^\S{4,} \S{4,}$/.test(name);
  // Short words such as the letter names in جي إم سي lose their spaces only by misreading.
  if (!isCompound && match.words.length < name.split(' ').length) return name;
  if (clearText && isSpellingVariant(clearText, name)) return clearText;
  return match.words.length === 1 ? name.replace(' ', '') : name;
}

function readUnlistedValue(readings) {
  const plausibleReadings = readings.filter(
    (words) => words.length <= MAX_UNLISTED_WORD_COUNT && words[0].text.length > 1,
  );
  const clearText = getClearText(plausibleReadings);
  if (clearText) return { value: clearText, confidence: UNLISTED_VALUE_CONFIDENCE };
  const best = maxBy(
    plausibleReadings.map((words) => joinWords(words)),
    ({ confidence }) => confidence,
  );
  return best?.confidence > 0.4 ? { value: best.text, confidence: best.confidence / 2 } : undefined;
}

function readArabicValue(cell, phrases, isTransliterated) {
  const readings = getArabicReadings(cell);
  const unlistedVote = cell.label && readUnlistedValue(readings);
  const match = findBestMatch(readings, phrases, cell.label);
  if (!match) return unlistedVote;

  const { entry } = match.phrase;
  const clearText = getClearText(readings);
  const value = isTransliterated ? getPrintedSpelling(match, clearText) : entry.name;
  if (value === clearText) return { value, confidence: EXACT_MATCH_CONFIDENCE, entry };
  if (unlistedVote && clearText) {
    // A longer text qualifies the entry (أبيض لؤلؤي), so the entry's English name still confirms it.
    if (clearText.length > value.length + 1) return { ...unlistedVote, entry };
    if (match.distance > 1) return unlistedVote;
  }
  return { value, confidence: getMatchConfidence(match), entry };
}

function readEnglishValue({ latinWords, label }, phrases, getPrintedName) {
  const match = findBestMatch([latinWords], phrases, label);
  if (match && (match.score > MIN_UNLABELLED_SCORE || match.confidence >= CLEAR_LATIN_CONFIDENCE)) {
    return { value: getPrintedName(match.phrase.entry), confidence: getMatchConfidence(match) };
  }
  const { text, confidence } = joinWords(latinWords);
  const isUnlistedValue = label && /^[A-Z]/i.test(text) && confidence >= CLEAR_LATIN_CONFIDENCE;
  return isUnlistedValue ? { value: text, confidence: 0.15 } : undefined;
}

/**
 * Extracts a value that is usually one of `entries`, printed in Arabic, English or both.
 * `isTransliterated` keeps the printed spelling; `expectedEntry` is what other fields imply.
 */
export function extractCatalogueValue(
  { cells },
  {
    labels,
    entries,
    isTransliterated = false,
    unlabelledCeiling = UNLABELLED_CEILING,
    expectedEntry,
  },
) {
  const indexNames = (key) => indexPhrases(entries.map((entry) => ({ text: entry[key], entry })));
  const [arabicPhrases, englishPhrases] = ['name', 'englishName'].map(indexNames);
  const collectVotes = (readValue) =>
    cells
      .filter(({ label }) => !label || labels.includes(label))
      .map((cell) => ({ ...readValue(cell), ceiling: cell.label ? 1 : unlabelledCeiling }))
      .filter(({ value }) => value);

  const arabicVotes = collectVotes((cell) =>
    readArabicValue(cell, arabicPhrases, isTransliterated),
  );
  const getPrintedName = ({ name, englishName }) => {
    const sameEntryVotes = arabicVotes.filter(({ entry }) => entry?.englishName === englishName);
    return maxBy(sameEntryVotes, ({ confidence }) => confidence)?.value ?? name;
  };
  const votes = [
    ...arabicVotes,
    ...collectVotes((cell) => readEnglishValue(cell, englishPhrases, getPrintedName)),
  ];
  if (expectedEntry)
    votes.push({ value: getPrintedName(expectedEntry), confidence: EXPECTED_ENTRY_CONFIDENCE });
  return electValue(votes);
}
