import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { GlobalFonts } from '@napi-rs/canvas';
import { listFontFaces, TRAINING_FAMILIES } from '../synthetic-data/font-families.js';

// Official documents are mostly set in Naskh, so these families are sampled twice as often.
const NASKH_FAMILIES = ['ibm-plex-sans-arabic', 'lateef', 'scheherazade-new', 'vazirmatn'];

function registerFile(path) {
  const [alias] = basename(path).split('.');
  if (!GlobalFonts.registerFromPath(path, alias)) throw new Error(`Cannot load font ${path}`);
  return `"${alias}"`;
}

function registerFace({ arabicPath, latinPath }) {
  const latin = registerFile(latinPath);
  // The Arabic subset has no punctuation.
  return { arabic: `${registerFile(arabicPath)}, ${latin}`, latin };
}

/** Registers a family with the canvas. Returns each weight's CSS font-family, by script. */
export function registerFamily(family) {
  return listFontFaces(family).map(registerFace);
}

function registerDejaVu() {
  const resolveFile = (name) =>
    fileURLToPath(import.meta.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));
  return ['', '-Bold', 'Condensed', 'Condensed-Bold'].map((style) =>
    registerFace({
      arabicPath: resolveFile(`DejaVuSans${style}`),
      latinPath: resolveFile(`DejaVuSerif${style}`),
    }),
  );
}

/** Returns the registered training families, each repeated by its sampling weight. */
export function registerTrainingFamilies() {
  const families = TRAINING_FAMILIES.flatMap((family) =>
    Array(NASKH_FAMILIES.includes(family) ? 2 : 1).fill(registerFamily(family)),
  );
  return [...families, registerDejaVu()];
}
