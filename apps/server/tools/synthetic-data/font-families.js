import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Fontsource families that the digit recogniser is trained on. */
// prettier-ignore
export const TRAINING_FAMILIES = [
  'alexandria', 'baloo-bhaijaan-2', 'beiruti', 'cascadia-code', 'changa', 'el-messiri', 'fustat',
  'ibm-plex-sans-arabic', 'katibeh', 'kufam', 'lalezar', 'lateef', 'lemonada', 'mirza',
  'noto-kufi-arabic', 'reem-kufi', 'rubik', 'scheherazade-new', 'vazirmatn',
];

/** Families for evaluation and generated cards only. Training on one invalidates those figures. */
export const HELD_OUT_FAMILIES = ['almarai', 'harmattan', 'mada', 'markazi-text', 'readex-pro'];

/** Lists a family's text weights. Fontsource keeps each script in a separate file. */
export function listFontFaces(family) {
  const resolveFile = (subset, weight) =>
    require.resolve(`@fontsource/${family}/files/${family}-${subset}-${weight}-normal.woff2`);
  const { weights } = require(`@fontsource/${family}/metadata.json`);
  return weights
    .filter((weight) => weight >= 300 && weight <= 800)
    .map((weight) => ({
      weight,
      arabicPath: resolveFile('arabic', weight),
      latinPath: resolveFile('latin', weight),
    }));
}
