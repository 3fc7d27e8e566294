const LATIN_TOKEN = /[A-Z]?[a-z]+|[A-Z]+(?![a-z])|\d+(?:[/.-]\d+)*/g;

export function getCentre({ left, right }) {
  return (left + right) / 2;
}

/** Returns the horizontal distance between two spans, which is negative if they overlap. */
export function getGap(first, second) {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

export function isWithin(word, span) {
  return getCentre(word) > span.left && getCentre(word) < span.right;
}

export function joinWords(words, separator = ' ') {
  return {
    text: words.map(({ text }) => text).join(separator),
    confidence: Math.min(...words.map(({ confidence }) => confidence)),
    left: Math.min(...words.map(({ left }) => left)),
    right: Math.max(...words.map(({ right }) => right)),
  };
}

/** Returns every run of up to `maxLength` consecutive words. */
export function getWordRuns(words, maxLength = words.length) {
  return words.flatMap((_, start) =>
    words.slice(start, start + maxLength).map((_, index) => words.slice(start, start + index + 1)),
  );
}

/** Splits a Latin word at punctuation, digits and capitals, since its spaces may have been lost. */
export function splitLatinWord({ text, characterConfidences, left, right }) {
  const getX = (index) => left + ((right - left) * index) / text.length;
  return Array.from(text.matchAll(LATIN_TOKEN), ({ 0: token, index }) => ({
    text: token,
    confidence: Math.min(...characterConfidences.slice(index, index + token.length)),
    left: getX(index),
    right: getX(index + token.length),
  }));
}

/** Removes punctuation and vowel marks from an Arabic reading. */
export function cleanArabicWords(words) {
  return words
    .map((word) => ({
      ...word,
      text: word.text.replace(/[^ء-غف-ي\d]/g, ''),
      hasColon: word.text.includes(':'),
    }))
    .filter(({ text }) => text !== '');
}
