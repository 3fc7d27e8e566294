import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { COLOURS } from '../../common/brand.js';
import { getParagraphDirection, splitIntoVisualRuns } from './bidi-runs.js';

const LINE_HEIGHT_RATIO = 1.6;

// With `features` set, pdfkit shapes a run whole instead of word by word from left to right.
const RUN_OPTIONS = { features: [], lineBreak: false };

function readFont(weight) {
  const specifier = `@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`;
  return readFileSync(new URL(import.meta.resolve(specifier)));
}

const FONTS = { regular: readFont('400Regular'), bold: readFont('600SemiBold') };

/** A pdfkit document with right-to-left text. A text style is `{size, font?, colour?}`. */
export class ArabicPdf extends PDFDocument {
  #widthCache = new Map();

  constructor(options) {
    super({ ...options, margin: 0, lang: 'ar', bufferPages: true, font: null });
    for (const [name, fontBytes] of Object.entries(FONTS)) this.registerFont(name, fontBytes);
  }

  /** Wraps `text` to `width` and returns a block for drawBlock, with its `height`. */
  layOutText(text, style, width) {
    const lines = [];
    for (const word of text.split(' ').flatMap((word) => this.#splitLongWord(word, style, width))) {
      const wordWidth = this.#measureText(word, style);
      const line = lines.at(-1);
      const extendedWidth = line && line.width + this.#measureText(' ', style) + wordWidth;
      if (line && extendedWidth <= width) {
        Object.assign(line, { text: `${line.text} ${word}`, width: extendedWidth });
      } else lines.push({ text: word, width: wordWidth });
    }
    const height = lines.length * style.size * LINE_HEIGHT_RATIO;
    return { lines, style, height, direction: getParagraphDirection(text) };
  }

  /** Draws a block from its right edge, and returns the y coordinate below it. */
  drawBlock({ lines, style, height, direction }, { right, top }) {
    lines.forEach((line, lineIndex) => {
      let x = right;
      for (const run of splitIntoVisualRuns(line.text, direction).reverse()) {
        x -= this.#measureText(run, style);
        this.#applyStyle(style).fillColor(style.colour ?? COLOURS.text);
        this.text(run, x, top + lineIndex * style.size * LINE_HEIGHT_RATIO, { ...RUN_OPTIONS });
      }
    });
    return top + height;
  }

  drawText(text, style, { right, top, width }) {
    return this.drawBlock(this.layOutText(text, style, width), { right, top });
  }

  toBuffer() {
    this.end();
    return buffer(this);
  }

  #applyStyle({ font = 'regular', size }) {
    return this.font(font).fontSize(size);
  }

  // Shaping dominates the cost of a document, and words repeat.
  #measureText(text, style) {
    const cacheKey = `${style.font}:${style.size}:${text}`;
    if (!this.#widthCache.has(cacheKey)) {
      this.#widthCache.set(cacheKey, this.#applyStyle(style).widthOfString(text, RUN_OPTIONS));
    }
    return this.#widthCache.get(cacheKey);
  }

  #splitLongWord(word, style, width) {
    const characters = [...word];
    if (characters.length < 2 || this.#measureText(word, style) <= width) return [word];
    const middleIndex = Math.ceil(characters.length / 2);
    const halves = [characters.slice(0, middleIndex), characters.slice(middleIndex)];
    return halves.flatMap((half) => this.#splitLongWord(half.join(''), style, width));
  }
}
