const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

// Includes NUL and lone surrogates, which PostgreSQL rejects. Tabs and line breaks are kept.
const INVISIBLE_CHARACTERS = /(?![\t\n\r])[\p{Cc}\p{Cf}\p{Cs}\p{Variation_Selector}]/gu;
const LINEAGE_WORDS = new Set(['بن', 'بنت', 'ابن', 'bin', 'bint', 'ibn']);

function convertToLatinDigits(text) {
  return text
    .replace(/[٠-٩]/g, (digit) => ARABIC_INDIC_DIGITS.indexOf(digit))
    .replace(/[۰-۹]/g, (digit) => PERSIAN_DIGITS.indexOf(digit));
}

export function convertToArabicDigits(value) {
  return String(value).replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS[digit]);
}

function normalizeCharacters(input) {
  const visibleText = String(input ?? '').replace(INVISIBLE_CHARACTERS, '');
  return convertToLatinDigits(visibleText.normalize('NFKC'));
}

/** Normalises typed text to one trimmed line with single spaces and ASCII digits. */
export function cleanText(input) {
  return normalizeCharacters(input).replace(/\s+/g, ' ').trim();
}

export function cleanMultilineText(input) {
  return String(input ?? '')
    .split(/\r\n?|\n/)
    .map(cleanText)
    .join('\n')
    .trim();
}

/** Normalises an identifier: grouping spaces and dashes are removed, letters never are. */
export function cleanIdentifier(input) {
  return normalizeCharacters(input).replace(/[\s\p{Pd}\u2212\u0640]/gu, '');
}

/** Returns a comparison key that ignores case, spacing, diacritics and Arabic letter variants. */
export function foldText(input) {
  return cleanIdentifier(input)
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/[ةھ]/g, 'ه')
    .replace(/ک/g, 'ك');
}

function foldName(name) {
  return cleanText(name)
    .split(' ')
    .map(foldText)
    .filter((word) => !LINEAGE_WORDS.has(word))
    .join('');
}

export function areNamesEquivalent(firstName, secondName) {
  return foldName(firstName) === foldName(secondName);
}
