import { sortBy } from 'es-toolkit';
import { HEADINGS, LABELS } from '../vocabulary/labels.js';
import { findPhrases, indexPhrases } from './find-phrases.js';
import { createMatchKey, isArabic } from './fuzzy-text.js';
import { isWithin } from './words.js';

const CAPTION_PHRASES = indexPhrases(
  Object.entries({ ...LABELS, ...HEADINGS }).flatMap(([name, texts]) =>
    texts.map((text) => ({ name, text })),
  ),
);

const CAPTION_LETTERS = new Set(CAPTION_PHRASES.map(({ key }) => key.letters));

const STRONG_MATCH_SCORE = 7;
const MIN_SHORT_MATCH_CONFIDENCE = 0.6;
const CLEAR_WORD_CONFIDENCE = 0.88;

export function isExactCaption(text) {
  return CAPTION_LETTERS.has(createMatchKey(text).letters);
}

/** A short label resembles many values and name parts (المالك, المالكي), so it needs more support. */
function isCredible(match, words) {
  if (match.score >= STRONG_MATCH_SCORE) return true;
  const precedingWords = words.slice(0, words.indexOf(match.words[0]));
  const followsText = precedingWords.some(
    ({ text, confidence }) => /^\D{3}/.test(text) && confidence > MIN_SHORT_MATCH_CONFIDENCE,
  );
  const isClearlyAnotherWord = match.distance >= 1 && match.confidence >= CLEAR_WORD_CONFIDENCE;
  const isNoise = match.score <= 3 && match.confidence < MIN_SHORT_MATCH_CONFIDENCE;
  return !followsText && !isClearlyAnotherWord && !isNoise;
}

/** Returns the labels and headings on `line`, left to right. `name` is a key of either table. */
export function findCaptions(line) {
  const matches = [...line.arabicReadings, line.latinWords].flatMap((words) =>
    findPhrases(words, CAPTION_PHRASES).filter((match) => isCredible(match, words)),
  );
  const captions = [];
  for (const match of sortBy(matches, [({ score }) => -score])) {
    if (captions.some((caption) => isWithin(match, caption) || isWithin(caption, match))) continue;
    const { left, right, phrase, score } = match;
    const { y, height } = line;
    captions.push({
      name: phrase.name,
      isArabic: isArabic(phrase.text),
      score,
      left,
      right,
      y,
      height,
    });
  }
  return sortBy(captions, ['left']);
}
