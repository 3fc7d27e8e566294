import { LATIN_BY_PLATE_LETTER, PLATE_LETTERS } from '@mizalla/rules/plate';
import { VEHICLE_COLOURS } from '@mizalla/rules/vehicle-catalogue';
import { VEHICLE_MAKES } from '@mizalla/rules/vehicle-makes';
import { generateDigits } from '../synthetic-data/random.js';

/**
 * A part of a line. The ASCII digits of a 'number' are drawn as Arabic-Indic digits, far apart if
 * `isSpaced`. No space follows a segment that `isAttached`.
 * @typedef {{type: 'number' | 'plateLetters' | 'arabic' | 'latin', text: string, isSpaced?: boolean,
 *   isAttached?: boolean}} Segment
 */

const CATALOGUE_ENTRIES = [
  ...VEHICLE_COLOURS,
  ...VEHICLE_MAKES.flatMap((make) => [make, ...make.models]),
];
const ARABIC_WORDS =
  `الرقم رقم الهوية تاريخ الميلاد الانتهاء الإنتهاء الإصدار الاسم المالك هوية اللوحة
  الهيكل التسلسلي سنة الصنع المركبة وزن حمولة اللون الطراز الماركة نوع الرخصة التسجيل النسخة الجنسية
  المملكة العربية السعودية وزارة الداخلية الوطنية إقامة مقيم قيادة سير صالحة حتى إلى في مكان المهنة
  العمل فصيلة الدم خصوصي نقل خاص عام الرياض جدة أبها الأحساء بن بنت آل عبدالله محمد أحمد إبراهيم خالد
  سارة نورة آلاء دعاء عبده منيرة رانيا القحطاني الحربي المالكي السجل المدني`.split(/\s+/);
const LATIN_WORDS = `No ID DOB DOE Date Expiry Issue Birth Name Owner Plate VIN Year Serial License
  Type KINGDOM OF SAUDI ARABIA VEHICLE DRIVING NATIONAL IDENTITY ALI Valid Until O+ AB-`.split(
  /\s+/,
);
// The letters that resemble digits are repeated.
const ARABIC_LETTERS = 'ااااااأإآءءبتثجحخددذررزسشصضطظععغفقكلللممنهههةةوووىييئؤ';
const ARABIC_PLATE_LETTERS = [...PLATE_LETTERS, 'ا', 'ا', 'ه'].join('');
const LATIN_PLATE_LETTERS = Object.values(LATIN_BY_PLATE_LETTER).join('');

function generateDate(random) {
  const year = random.bool(0.7) ? random.integer(1350, 1499) : random.integer(1940, 2060);
  const partLength = random.bool(0.9) ? 2 : 1;
  const [month, day] = [12, 31].map((max) =>
    String(random.integer(1, max)).padStart(partLength, '0'),
  );
  return (random.bool(0.75) ? [year, month, day] : [day, month, year]).join('/');
}

function generateNumber(random, length) {
  // Adjacent narrow digits, and ٢ beside ٣, are the hardest sequences.
  return random.bool(0.25) ? random.string(length, '000111235') : generateDigits(random, length);
}

function generateArabicSegment(random) {
  const generateText = random.pick([
    () => random.pick(ARABIC_WORDS),
    () => random.pick(ARABIC_WORDS),
    () => random.pick(CATALOGUE_ENTRIES).name,
    () => random.string(random.integer(2, 6), ARABIC_LETTERS),
  ]);
  return { type: 'arabic', text: generateText() + random.pick(['', '', '', ':', ':', ' :']) };
}

function generateLatinSegment(random) {
  const generateText = random.pick([
    () => random.pick(LATIN_WORDS) + random.pick(['', ':', '.']),
    () => random.pick(CATALOGUE_ENTRIES).englishName,
    () => random.string(random.integer(3, 9), 'ABCDEFGHIJKLMNOPRSTUVWXYZ0123456789'),
    () => generateNumber(random, random.integer(2, 10)),
    () => generateDate(random),
    () => [generateDigits(random, 4), ...random.string(3, LATIN_PLATE_LETTERS)].join(' '),
  ]);
  return { type: 'latin', text: generateText() };
}

export function generateWordSegment(random) {
  return random.bool(0.65) ? generateArabicSegment(random) : generateLatinSegment(random);
}

function generatePlateSegments(random) {
  const letterSegment = { type: 'plateLetters', text: random.string(3, ARABIC_PLATE_LETTERS) };
  const text = random.integer(1, 9) + generateNumber(random, random.pick([0, 1, 2, 2, 3, 3, 3, 3]));
  const numberSegment = { type: 'number', text, isSpaced: random.bool(0.35) };
  if (random.bool(0.2)) return [random.pick([numberSegment, letterSegment])];
  return random.bool(0.85) ? [numberSegment, letterSegment] : [letterSegment, numberSegment];
}

function generateDateSegments(random) {
  const date = { type: 'number', text: generateDate(random) };
  const era = {
    type: 'arabic',
    text: random.pick(['هـ', 'هـ', 'هـ', 'م']),
    isAttached: random.bool(),
  };
  return random.bool(0.4) ? [era, date] : [date];
}

function generateNumberSegments(random) {
  const length = random.pick([1, 2, 3, 4, 4, 4, 4, 6, 7, 8, 9, 9, 10, 10, 10, 10]);
  return [{ type: 'number', text: generateNumber(random, length) }];
}

/** @returns {Segment[]} The parts of a random line of a card, from left to right. */
export function generateLineSegments(random) {
  if (random.bool(0.15)) {
    return Array.from({ length: random.integer(1, 2) }, () => generateWordSegment(random));
  }
  const segments = random.pick([
    generateNumberSegments,
    generateNumberSegments,
    generateNumberSegments,
    generateDateSegments,
    generateDateSegments,
    generatePlateSegments,
    generatePlateSegments,
  ])(random);
  if (random.bool(0.08)) segments.unshift(generateWordSegment(random));
  if (random.bool(0.4)) segments.push(generateArabicSegment(random));
  else if (random.bool(0.05)) segments.push(generateLatinSegment(random));
  if (random.bool(0.04)) segments.push({ type: 'number', text: generateDigits(random, 4) });
  return segments;
}
