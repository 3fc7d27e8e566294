import createBidi from 'bidi-js';

const bidi = createBidi();
const ARABIC_SCRIPT = /\p{Script=Arabic}/u;
const ARABIC_NUMBER = /([٠-٩٫٬]+)/;
const DIRECTION_CONTROLS = /\p{Bidi_Control}/gu;

function reverseText(text) {
  return [...text].reverse().join('');
}

// fontkit reverses every run that has Arabic script, Arabic-Indic digits included, and no other.
function prepareForShaping({ text, level }) {
  if (level % 2 === 0) {
    return text
      .split(ARABIC_NUMBER)
      .map((piece) => (ARABIC_SCRIPT.test(piece) ? reverseText(piece) : piece));
  }
  const mirroredText = [...text]
    .map((character) => bidi.getMirroredCharacter(character) ?? character)
    .join('');
  return [ARABIC_SCRIPT.test(text) ? mirroredText : reverseText(mirroredText)];
}

/** A text with no Arabic letter, such as a policy number, keeps its order on every wrapped line. */
export function getParagraphDirection(text) {
  return /[ء-ي]/.test(text) ? 'rtl' : 'ltr';
}

/**
 * Splits one line of a paragraph into the strings to draw, from left to right. pdfkit has no
 * bidirectional layout and would print VINs, dates and amounts backwards.
 */
export function splitIntoVisualRuns(line, direction) {
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runs = [];
  const runByIndex = line.split('').map((codeUnit, index) => {
    const level = embedding.levels[index];
    if (runs.at(-1)?.level !== level) runs.push({ level, text: '' });
    runs.at(-1).text += codeUnit.replace(DIRECTION_CONTROLS, '');
    return runs.at(-1);
  });
  const visualRuns = new Set(
    bidi.getReorderedIndices(line, embedding).map((index) => runByIndex[index]),
  );
  return [...visualRuns].flatMap(prepareForShaping).filter(Boolean);
}
