// Compares an Arabic name with its Latin spelling by the consonants that usual spellings share.
import { compact, uniq } from 'es-toolkit';

// prettier-ignore
const CONSONANT_BY_ARABIC_LETTER = {
  ب: 'b', ت: 't', ث: 't', ج: 'k', ح: 'h', خ: 'k', د: 'd', ذ: 't', ر: 'r', ز: 'z', س: 's', ش: 's',
  ص: 's', ض: 'd', ط: 't', ظ: 'd', غ: 'k', ف: 'f', ق: 'k', ك: 'k', ل: 'l', م: 'm', ن: 'n', ه: 'h',
};
// As pronounced in Egypt, Sudan and South Asia: Osman, Raza.
const REGIONAL_CONSONANT_BY_ARABIC_LETTER = {
  ...CONSONANT_BY_ARABIC_LETTER,
  ث: 's',
  ذ: 'z',
  ض: 'z',
  ظ: 'z',
};
const WHOLE_WORD_SUPPORT = 1.2;
const PARTIAL_SUPPORT = 0.5;

function collapseRepeats(consonants) {
  return consonants.replace(/(.)\1+/g, '$1');
}

function getArabicSpellings(word) {
  const spellings = [CONSONANT_BY_ARABIC_LETTER, REGIONAL_CONSONANT_BY_ARABIC_LETTER].map(
    (consonantByLetter) =>
      collapseRepeats(Array.from(word, (letter) => consonantByLetter[letter] ?? '').join('')),
  );
  return uniq(word.endsWith('ة') ? [...spellings, `${spellings[0]}h`] : spellings);
}

function getLatinConsonants(word) {
  const consonants = word
    .toLowerCase()
    .replace(/([tkdsg])h/g, '$1')
    .replace(/[cgjq]/g, 'k')
    .replace(/p/g, 'b')
    .replace(/v/g, 'f')
    .replace(/[^btkhdrzsflmn]/g, '');
  return collapseRepeats(consonants);
}

/** True if `spelling` is joined to another name part, or to a following initial, in `latinPart`. */
function isJoinedIn(spelling, latinPart) {
  const hasRoomForAnotherPart = latinPart.length > spelling.length + 1;
  return (
    spelling.length > 1 &&
    (hasRoomForAnotherPart ? latinPart.includes(spelling) : latinPart.startsWith(spelling))
  );
}

/** Scores how well `latinWords` confirm an Arabic name part. They may have lost their spaces. */
export function getLatinSupport(part, latinWords) {
  const spellings = getArabicSpellings(part);
  const latinParts = latinWords.map(getLatinConsonants);
  if (latinParts.some((latinPart) => spellings.includes(latinPart))) return WHOLE_WORD_SUPPORT;
  const isJoined = spellings.some((spelling) =>
    latinParts.some((latinPart) => isJoinedIn(spelling, latinPart)),
  );
  return isJoined ? PARTIAL_SUPPORT : 0;
}

/** Detects a missed or misread part: a Latin word with consonants that no Arabic part explains. */
export function hasUnexplainedLatinWord(parts, latinWords) {
  const anyPart = compact(parts.flatMap(getArabicSpellings)).join('|');
  // "Al", a final "h" and a trailing initial have no counterpart of their own.
  const explainedWord = new RegExp(`^l?((${anyPart})h?)*.?$`);
  const wholeName = parts.map((part) => getArabicSpellings(part)[0]).join('');
  return latinWords
    .map(getLatinConsonants)
    .some((word) => !explainedWord.test(word) && !wholeName.includes(word));
}
