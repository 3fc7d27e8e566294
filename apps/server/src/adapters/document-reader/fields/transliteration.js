// Compares an Arabic name with its Latin spelling by the consonants that usual spellings share.

// prettier-ignore
const CONSONANT_BY_ARABIC_LETTER = {
  ب: 'b', ت: 't', ث: 't', ج: 'k', ح: 'h', خ: 'k', د: 'd', ذ: 't', ر: 'r', ز: 'z', س: 's', ش: 's',
  ص: 's', ض: 'd', ط: 't', ظ: 'd', غ: 'k', ف: 'f', ق: 'k', ك: 'k', ل: 'l', م: 'm', ن: 'n', ه: 'h',
};
const WHOLE_WORD_SUPPORT = 1.2;
const PARTIAL_SUPPORT = 0.5;

function collapseRepeats(consonants) {
  return consonants.replace(/(.)\1+/g, '$1');
}

function getArabicConsonants(word) {
  const consonants = Array.from(word, (letter) => CONSONANT_BY_ARABIC_LETTER[letter] ?? '');
  return collapseRepeats(consonants.join(''));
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

/** Scores how well `latinWords` confirm an Arabic name part. They may have lost their spaces. */
export function getLatinSupport(part, latinWords) {
  const consonants = getArabicConsonants(part);
  const latinParts = latinWords.map(getLatinConsonants);
  const spellings = part.endsWith('ة') ? [consonants, `${consonants}h`] : [consonants];
  if (latinParts.some((latinPart) => spellings.includes(latinPart))) return WHOLE_WORD_SUPPORT;
  const isContained =
    consonants.length > 1 &&
    latinParts.some((latinPart) =>
      latinPart.length > consonants.length + 1
        ? latinPart.includes(consonants)
        : latinPart.startsWith(consonants),
    );
  return isContained ? PARTIAL_SUPPORT : 0;
}

/** Detects a missed or misread part: a Latin word with consonants that no Arabic part explains. */
export function hasUnexplainedLatinWord(parts, latinWords) {
  const known = parts.map(getArabicConsonants).filter(Boolean).join('|');
  // "Al", a final "h" and a trailing initial have no counterpart of their own.
  const explainedWord = new RegExp(`^l?((${known})h?)*.?$`);
  const wholeName = parts.map(getArabicConsonants).join('');
  return latinWords
    .map(getLatinConsonants)
    .some((word) => !explainedWord.test(word) && !wholeName.includes(word));
}
