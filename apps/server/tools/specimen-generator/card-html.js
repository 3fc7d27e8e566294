import { readFileSync } from 'node:fs';
import { listFontFaces } from '../synthetic-data/font-families.js';
import { CARD_LAYOUTS, renderRowParts } from './card-layouts.js';

// These families draw small letters for their nominal size.
const FONT_SIZE_ADJUSTMENTS = { harmattan: '128%', 'markazi-text': '128%', mada: '108%' };

const BACKGROUND_PATTERNS = [
  (colour) => `repeating-radial-gradient(circle at 20% 120%, ${colour} 0 1px, #0000 2px 11px)`,
  (colour) => `repeating-linear-gradient(35deg, ${colour} 0 1px, #0000 2px 14px),
    repeating-linear-gradient(-35deg, ${colour} 0 1px, #0000 2px 14px)`,
  (colour) => `radial-gradient(${colour} 1.5px, #0000 2.5px) 0 0 / 13px 13px`,
  (colour) => `repeating-conic-gradient(at 85% -10%, ${colour} 0 1deg, #0000 2deg 5deg)`,
];

function renderFontFaces(family) {
  const renderFace = (name, path, weight) => `@font-face {
    font-family: ${name}; font-weight: ${weight}; size-adjust: ${FONT_SIZE_ADJUSTMENTS[family] ?? '100%'};
    src: url(data:font/woff2;base64,${readFileSync(path, 'base64')}) }`;
  return listFontFaces(family)
    .flatMap(({ weight, arabicPath, latinPath }) => [
      renderFace('CardArabic', arabicPath, weight),
      renderFace('CardLatin', latinPath, weight),
    ])
    .join('\n');
}

function generateColourStyle(random) {
  const hue = random.integer(0, 359);
  const isDark = random.bool(0.12);
  const getColour = (lightness, hueShift = 0) =>
    `hsl(${hue + hueShift} 35% ${isDark ? 108 - lightness : lightness}%)`;
  const pattern = random.pick(BACKGROUND_PATTERNS)(getColour(random.integer(76, 86)));
  return `--accent: ${getColour(30)}; color: ${getColour(10)};
    background: ${pattern}, linear-gradient(100deg, ${getColour(95)}, ${getColour(86, 50)});`;
}

/** Returns the HTML of a `.card` element. It has no emblem, portrait or security feature. */
export function renderCard(random, { title, nameRow, rows }, { layout, font }) {
  const { width, css, renderRow } = CARD_LAYOUTS[layout];
  const labelSuffix = random.pick(['', ':']);
  const rowElements = [nameRow, ...rows].map(
    (row) => `<div class="row">${renderRow(renderRowParts(row, labelSuffix))}</div>`,
  );
  return `<style>
      ${renderFontFaces(font)}
      .card { ${generateColourStyle(random)}
        position: relative; box-sizing: border-box; width: ${width}px; min-height: 660px;
        display: flex; flex-direction: column; gap: 12px; padding: 24px 36px 16px;
        border-radius: 26px; font: ${random.integer(23, 27)}px/1.35 CardArabic, CardLatin }
      header { display: flex; gap: 40px; font-size: 1.2em; font-weight: 700; color: var(--accent);
        justify-content: ${random.pick(['center', 'space-between'])} }
      main { display: grid; flex: 1 }
      footer { align-self: ${random.pick(['start', 'center', 'end'])}; padding: 2px 14px;
        border: 2px solid; color: #c22; background: #fff; font-size: 20px; font-weight: 700 }
      bdi { white-space: nowrap }
      .row { align-content: center }
      .row:first-child { grid-column: 1 / -1 }
      .label { color: var(--accent); font-size: 0.85em }
      .value { font-weight: ${random.pick([400, 700])} }
      .english { font-size: 0.8em }
      ${css}
    </style>
    <div class="card" dir="rtl" lang="ar">
      <header><bdi>${title.arabic}</bdi><bdi>${title.english}</bdi></header>
      <main>${rowElements.join('')}</main>
      <footer>عينة للاختبار وليست وثيقة رسمية · SPECIMEN</footer>
    </div>`;
}
