import { createMatchKey, getDistance } from './fuzzy-text.js';
import { getWordRuns, joinWords } from './words.js';

const MAX_PHRASE_WORDS = 5;
const ERRORS_PER_LETTER = 0.34;
const EXACT_LETTER_COUNT = 1.5;

/** Prepares `{ text, ...details }` objects for findPhrases. */
export function indexPhrases(phrases) {
  return phrases.map((phrase) => {
    const key = createMatchKey(phrase.text);
    return {
      ...phrase,
      key,
      maxDistance: (key.letters.length - EXACT_LETTER_COUNT) * ERRORS_PER_LETTER,
    };
  });
}

/** Returns the approximate occurrences of `phrases` in `words`, longest and closest first. */
export function findPhrases(words, phrases, extraDistance = 0) {
  const matches = [];
  for (const run of getWordRuns(words, MAX_PHRASE_WORDS)) {
    const span = joinWords(run);
    const key = createMatchKey(span.text);
    for (const phrase of phrases) {
      const letterCount = phrase.key.letters.length;
      const maxDistance = phrase.maxDistance + extraDistance;
      if (Math.abs(key.letters.length - letterCount) > maxDistance) continue;
      const distance = getDistance(key, phrase.key);
      if (distance > maxDistance) continue;
      matches.push({ ...span, words: run, phrase, distance, score: letterCount - 2.5 * distance });
    }
  }
  return matches.sort((first, second) => second.score - first.score);
}
