// Regenerates the committed icons and font subsets from assets/logo.svg and the Alexandria package.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ASSETS_DIRECTORY = new URL('../assets/', import.meta.url);
const FONTS_DIRECTORY = new URL('../app/design-system/fonts/', import.meta.url);

const FONT_WEIGHTS = ['400Regular', '500Medium', '600SemiBold'];
const CODE_POINT_RANGES = [
  [0x20, 0x7e], // Basic Latin
  [0x60c, 0x671], // Arabic punctuation, letters, marks and digits
];
const EXTRA_CHARACTERS = '\u00a0«»–’…';

function listFontCharacters() {
  const codePoints = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
  return String.fromCodePoint(...codePoints) + EXTRA_CHARACTERS;
}

async function writeFontSubset(weight) {
  const fileName = `Alexandria_${weight}.ttf`;
  const font = await readFile(
    require.resolve(`@expo-google-fonts/alexandria/${weight}/${fileName}`),
  );
  const subset = await subsetFont(font, listFontCharacters(), { targetFormat: 'sfnt' });
  await writeFile(new URL(fileName, FONTS_DIRECTORY), subset);
}

async function writeIcon(fileName, svg, size) {
  const png = await sharp(Buffer.from(svg)).resize(size, size).png().toBuffer();
  await writeFile(new URL(fileName, ASSETS_DIRECTORY), png);
}

const logo = await readFile(new URL('logo.svg', ASSETS_DIRECTORY), 'utf8');
const squareLogo = logo.replace('rx="24"', '');
const glyph = logo.replace(/<rect[^>]*>/, '');
// Android masks an adaptive icon to its central two thirds.
const paddedGlyph = glyph.replace('0 0 96 96', '-24 -24 144 144');

await Promise.all([
  ...FONT_WEIGHTS.map(writeFontSubset),
  writeIcon('icon.png', squareLogo, 1024),
  writeIcon('adaptive-icon.png', paddedGlyph, 1024),
  writeIcon('notification-icon.png', glyph, 96),
  writeIcon('splash.png', logo, 512),
  writeIcon('favicon.png', logo, 48),
]);
