import { foldText } from '@mizalla/rules/text';
import { distance } from 'fastest-levenshtein';

// Letters that differ only in their dots, or look alike in Latin type.
const LOOKALIKE_GROUPS = [
  'بتثني',
  'حجخ',
  'دذ',
  'رز',
  'سش',
  'صض',
  'طظ',
  'عغ',
  'فق',
  'il1',
  'o0',
  'ec',
];
const SHAPE_BY_LETTER = new Map(
  LOOKALIKE_GROUPS.flatMap((group) => [...group].map((letter) => [letter, group[0]])),
);

export function isArabic(text) {
  return /[ء-ي]/.test(text);
}

/** Prepares `text` for getDistance: its folded letters, and their shapes without dots. */
export function createMatchKey(text) {
  const letters = foldText(text).replace(/[^\p{L}\d]/gu, '');
  const shapes = Array.from(letters, (letter) => SHAPE_BY_LETTER.get(letter) ?? letter).join('');
  return { letters, shapes };
}

/** Edit distance in which confusing two lookalike letters costs half. */
export function getDistance(firstKey, secondKey) {
  return (
    (distance(firstKey.letters, secondKey.letters) + distance(firstKey.shapes, secondKey.shapes)) /
    2
  );
}
