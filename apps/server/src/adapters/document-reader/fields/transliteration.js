// prettier-ignore
const CONSONANT_BY_ARABIC_LETTER = {
  ب: 'b', ت: 't', ث: 't', ج: 'k', ح: 'h', خ: 'k', د: 'd', ذ: 'd', ر: 'r', ز: 'z', س: 's', ش: 's',
  ص: 's', ض: 'd', ط: 't', ظ: 'd', غ: 'k', ف: 'f', ق: 'k', ك: 'k', ل: 'l', م: 'm', ن: 'n', ه: 'h',
};

function collapseRepeats(consonants) {
  return consonants.replace(/(.)\1+/g, '$1');
}

/** Reduces an Arabic name to the consonants that its usual Latin spellings share. */
export function getArabicConsonants(name) {
  return collapseRepeats(
    Array.from(name, (letter) => CONSONANT_BY_ARABIC_LETTER[letter] ?? '').join(''),
  );
}

/** Reduces a Latin name to the alphabet of getArabicConsonants. */
export function getLatinConsonants(name) {
  const consonants = name
    .toLowerCase()
    .replace(/([tkdsg])h/g, '$1')
    .replace(/[cgjq]/g, 'k')
    .replace(/p/g, 'b')
    .replace(/v/g, 'f')
    .replace(/[^btkhdrzsflmn]/g, '');
  return collapseRepeats(consonants);
}
