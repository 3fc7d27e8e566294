// Builds the Lines that OCR would produce, so that field assignment is tested without images.
import { extractFields } from '../../src/adapters/document-reader/fields/extract-fields.js';

export const TODAY = '2027-01-08';

const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 20;
const ROW_PITCH = 36;
const COLUMN_PITCH = 260;

const HEADINGS = { identity: 'الهوية الوطنية', license: 'رخصة قيادة', registration: 'رخصة سير' };

function buildWords(text, confidence, getX) {
  return Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) => {
    const edges = [index, index + word.length].map(getX);
    return {
      text: word,
      confidence,
      characterConfidences: Array(word.length).fill(confidence),
      left: Math.min(...edges),
      right: Math.max(...edges),
    };
  });
}

export const printArabic = (text, confidence = 0.92) => ({
  text,
  confidence,
  key: 'arabicReadings',
});
export const printLatin = (text, confidence = 0.99) => ({ text, confidence, key: 'latinWords' });
export const printArabicDigits = (text, confidence = 0.95) => ({
  text,
  confidence,
  key: 'digitRuns',
});
export const printPlateLetters = (text, confidence = 0.95) => ({
  text,
  confidence,
  key: 'letterRuns',
});

function buildLine({ text, confidence, key }, right, y) {
  const left = right - text.length * CHARACTER_WIDTH;
  const line = {
    left,
    right,
    y,
    height: LINE_HEIGHT,
    arabicReadings: [],
    latinWords: [],
    digitRuns: [],
    letterRuns: [],
  };
  if (key !== 'arabicReadings') {
    return {
      ...line,
      [key]: buildWords(text, confidence, (index) => left + index * CHARACTER_WIDTH),
    };
  }
  const words = buildWords(text, confidence, (index) => right - index * CHARACTER_WIDTH);
  return { ...line, arabicReadings: [words, words] };
}

/** Lays `rows` out on a grid. Each row lists its texts from right to left. */
export function buildLines(rows) {
  return rows.flatMap((row, rowIndex) =>
    row.map((text, columnIndex) =>
      buildLine(text, -columnIndex * COLUMN_PITCH, rowIndex * ROW_PITCH),
    ),
  );
}

/** Returns the fields of a card of `kind` that has its heading and then `rows`. */
export function extractCard(kind, rows) {
  const lines = buildLines([[printArabic(HEADINGS[kind])], ...rows]);
  return extractFields(lines, { kind, today: TODAY }).fields;
}
