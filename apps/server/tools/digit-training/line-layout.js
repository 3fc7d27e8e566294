import { convertToArabicDigits } from '@mizalla/rules/text';
import { createCanvas } from '@napi-rs/canvas';

/** Text is measured and drawn at this size and scaled, so that the font cache stays small. */
const FONT_SIZE = 64;
// These Persian digits have the Arabic shapes, but most fonts draw them a little differently.
const PERSIAN_VARIANTS = { 1: '۱', 2: '۲', 3: '۳', 9: '۹' };
const PLATE_LETTER_FORMS = { ا: ['ا', 'أ'], ه: ['هـ', 'هـ', 'ه'], ى: ['ى', 'ى', 'ي'] };
const RIGHT_TO_LEFT_MARK = '\u200f';

const measuringContext = createCanvas(1, 1).getContext('2d');
const glyphCache = new Map();

function measureText(text, fontFamily) {
  const font = `${FONT_SIZE}px ${fontFamily}`;
  measuringContext.font = font;
  const metrics = measuringContext.measureText(text);
  return {
    text,
    font,
    advance: metrics.width,
    ascent: metrics.actualBoundingBoxAscent,
    descent: metrics.actualBoundingBoxDescent,
    inkStart: -metrics.actualBoundingBoxLeft,
    inkEnd: metrics.actualBoundingBoxRight,
  };
}

function measureGlyph(character, face) {
  const key = character + face.arabic;
  if (!glyphCache.has(key)) glyphCache.set(key, measureText(character, face.arabic));
  return glyphCache.get(key);
}

function getUnitScale(face) {
  return 1 / measureGlyph('٩', face).ascent;
}

export function layOutWord(random, { type, text }, { face, startX }) {
  // The mark keeps a trailing colon on the left of an Arabic word.
  const word = measureText(type === 'arabic' ? text + RIGHT_TO_LEFT_MARK : text, face[type]);
  const scale = getUnitScale(face) * random.real(0.75, 1.15);
  const items = [{ ...word, x: startX, y: 0, scaleX: scale, scaleY: scale }];
  return { items, endX: startX + word.advance * scale };
}

function createRun(text, items) {
  const [first, last] = [items[0], items.at(-1)];
  return {
    text,
    startX: first.x + first.inkStart * first.scaleX,
    endX: last.x + last.inkEnd * last.scaleX,
  };
}

function layOutPlateLetters(random, { text }, { face, startX }) {
  const scale = getUnitScale(face) * random.real(0.85, 1.15);
  const letterSpacing = random.bool(0.7) ? random.real(0.25, 0.6) : random.real(0.6, 1.4);
  let cursorX = startX;
  const items = [...text].map((letter) => {
    const glyph = measureGlyph(random.pick(PLATE_LETTER_FORMS[letter] ?? [letter]), face);
    const [scaleX, scaleY] = [scale * random.real(0.88, 1.12), scale * random.real(0.9, 1.1)];
    const x = cursorX;
    cursorX += glyph.advance * scaleX + letterSpacing;
    return { ...glyph, x, y: random.real(-0.06, 0.06), scaleX, scaleY };
  });
  return { items, run: createRun(text, items), endX: cursorX - letterSpacing };
}

/** Varies spacing, proportions and the font of single glyphs, to imitate unseen typefaces. */
function layOutNumber(random, { text, isSpaced }, { face, otherFace, startX }) {
  const substitutes = {
    ...(random.bool(0.15) && PERSIAN_VARIANTS),
    '/': random.bool(0.05) ? '-' : '/',
  };
  const otherFaceCharacters = random.bool(0.3) ? random.string(4, '0123456789//') : '';
  const isProportional = random.bool(0.35);
  const sideBearing = random.real(0.03, 0.15);
  const letterSpacing = isSpaced
    ? random.real(0.3, 1.3)
    : random.pick([0, 0, 1]) * random.real(-0.07, 0.22);
  // A slash that touches ٨ or ١ resembles ٧, so negative margins are frequent.
  const separatorMargin = random.pick([-0.22, -0.22, -0.1, 0, 0, 0.4]) * random.real(0.2, 1);
  const zeroShiftY = random.real(-0.08, 0.15);

  let cursorX = startX;
  const items = [...text].map((character) => {
    const glyphFace = otherFaceCharacters.includes(character) ? otherFace : face;
    const glyph = measureGlyph(
      substitutes[character] ?? convertToArabicDigits(character),
      glyphFace,
    );
    const scaleX = getUnitScale(glyphFace) * random.real(0.88, 1.12);
    const scaleY = getUnitScale(glyphFace) * random.real(0.94, 1.06);
    const margin = (isProportional ? sideBearing : 0) + (character === '/' ? separatorMargin : 0);
    const [boxStart, boxEnd] = isProportional ? [glyph.inkStart, glyph.inkEnd] : [0, glyph.advance];
    const x = cursorX + margin - boxStart * scaleX;
    cursorX = x + boxEnd * scaleX + margin + letterSpacing;
    return { ...glyph, x, y: character === '0' ? zeroShiftY : 0, scaleX, scaleY };
  });

  return { items, run: createRun(text, items), endX: cursorX - letterSpacing };
}

const LAYOUT_FUNCTIONS = {
  number: layOutNumber,
  plateLetters: layOutPlateLetters,
  arabic: layOutWord,
  latin: layOutWord,
};

function pickGap(random, segment, nextSegment) {
  if (!nextSegment) return 0;
  if (segment.isAttached) return random.real(0, 0.1);
  if (segment.type === 'number' && nextSegment.type === 'number') return random.real(1.8, 3);
  return random.bool(0.7) ? random.real(0.3, 0.7) : random.real(0.7, 1.8);
}

/**
 * Positions `segments` on a baseline at y = 0, in units of one digit height. Returns the `items` to
 * draw, and the text and extent of each number or group of plate letters as `runs`.
 */
export function layOutLine(random, segments, families) {
  const family = random.pick(families);
  const lineFace = random.pick(family);
  const otherFace = random.pick(random.pick(families));
  const layout = { items: [], runs: [], width: 0, face: lineFace };
  segments.forEach((segment, index) => {
    const face = random.bool(0.7) ? lineFace : random.pick(family);
    const layOutSegment = LAYOUT_FUNCTIONS[segment.type];
    const { items, run, endX } = layOutSegment(random, segment, {
      face,
      otherFace,
      startX: layout.width,
    });
    layout.items.push(...items);
    if (run) layout.runs.push(run);
    layout.width = endX + pickGap(random, segment, segments[index + 1]);
  });
  return layout;
}
