import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLowConfidence } from '@mizalla/rules/document-fields';
import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import {
  recognizeDigits,
  recognizeDigitsAndPlateLetters,
} from '../../src/adapters/document-reader/arabic-digits/recognize-digits.js';
import { registerFamily } from '../../tools/digit-training/canvas-fonts.js';
import { HELD_OUT_FAMILIES } from '../../tools/synthetic-data/font-families.js';

const MARGIN = 12;
const HEIGHT = 56;

/** Draws a right-to-left line in a held-out font. `transform` edits it as a sharp pipeline. */
async function renderLine(
  text,
  { family = 'mada', letterSpacing = '0px', transform = (image) => image } = {},
) {
  const context = createCanvas(1200, HEIGHT).getContext('2d');
  context.font = `40px ${registerFamily(family)[1].arabic}`;
  context.letterSpacing = letterSpacing;
  context.direction = 'rtl';
  context.textAlign = 'left';
  context.fillText(text, MARGIN, 40);
  const width = Math.ceil(context.measureText(text).width) + 2 * MARGIN;
  const { data: rgba } = context.getImageData(0, 0, width, HEIGHT);
  const image = sharp(rgba, { raw: { width, height: HEIGHT, channels: 4 } }).flatten({
    background: 'white',
  });
  const encodedImage = await transform(image.png()).toBuffer();
  const { data, info } = await sharp(encodedImage)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

async function readTexts(text, options) {
  return recognizeDigits(await renderLine(text, options)).map((run) => run.text);
}

for (const family of HELD_OUT_FAMILIES) {
  test(`reads all ten digits in ${family}`, async () => {
    assert.deepEqual(await readTexts('١٠٢٩٣٨٤٧٥٦', { family }), ['1029384756']);
  });
}

const EXPECTED_TEXTS_BY_CASE = {
  'a date between its label and its era': ['تاريخ الانتهاء: ١٤٥١/٠٥/١٥ هـ', ['1451/05/15']],
  'repeated zeros and ones': ['١١٠٠٠١١١٠٠', ['1100011100']],
  // Right-to-left layout puts the first of these digits on the right.
  'spaced plate digits as one number': ['٧  ٥  ١  ٦', ['6157']],
  'two numbers from left to right': ['الصنع ٢٠٢٤ الوزن ١٩٣٥', ['1935', '2024']],
  'nothing in Arabic words': ['المملكة العربية السعودية', []],
  'nothing in Latin digits': ['1670193232', []],
};
for (const [description, [text, expectedTexts]] of Object.entries(EXPECTED_TEXTS_BY_CASE)) {
  test(`reads ${description}`, async () => assert.deepEqual(await readTexts(text), expectedTexts));
}

const TRANSFORMS = {
  'light on dark': (image) => image.negate(),
  blurred: (image) => image.blur(1.8),
  'heavily compressed': (image) => image.jpeg({ quality: 15 }),
  '20 pixels high': (image) => image.resize({ height: 20 }),
  '200 pixels high': (image) => image.resize({ height: 200 }),
  'rotated by 2 degrees': (image) => image.rotate(2, { background: 'white' }),
};
for (const [description, transform] of Object.entries(TRANSFORMS)) {
  test(`reads a line that is ${description}`, async () => {
    assert.deepEqual(await readTexts('٢٣٠٥١٤٩٨٧٦', { transform }), ['2305149876']);
  });
}

test('reads a slash that touches ٨', async () => {
  const options = { family: 'almarai', letterSpacing: '-3px' };
  assert.deepEqual(await readTexts('١٣٩٨/٠٨/٢٨', options), ['1398/08/28']);
});

test('locates a number beside its label', async () => {
  const expectedEndX = (await renderLine('٢٤٥٨')).width - MARGIN;
  const [{ startX, endX }] = recognizeDigits(await renderLine('وزن المركبة: ٢٤٥٨'));
  assert.ok(Math.abs(startX - MARGIN) < 10, `startX is ${startX}`);
  assert.ok(Math.abs(endX - expectedEndX) < 10, `endX is ${endX}`);
});

test('is confident of a clear number', async () => {
  const [run] = recognizeDigits(await renderLine('١٦٧٠١٩٣٢٣٢'));
  assert.equal(isLowConfidence(run), false);
});

test('is not confident of a number blurred beyond reading', async () => {
  const runs = recognizeDigits(
    await renderLine('١٦٧٠١٩٣٢٣٢', { transform: (image) => image.blur(7) }),
  );
  assert.deepEqual(
    runs.filter((run) => !isLowConfidence(run)),
    [],
  );
});

test("separates a plate's letters from its number", async () => {
  const { digitRuns, letterRuns } = recognizeDigitsAndPlateLetters(
    await renderLine('رقم اللوحة: ر س د ٨٩٥٦'),
  );
  assert.deepEqual(
    [...digitRuns, ...letterRuns].map((run) => run.text),
    ['8956', 'دسر'],
  );
});

for (const [width, height] of [
  [1, 1],
  [2, 300],
  [300, 40],
]) {
  test(`reads nothing in a blank ${width}×${height} crop`, () => {
    assert.deepEqual(
      recognizeDigits({ pixels: new Uint8Array(width * height).fill(255), width, height }),
      [],
    );
  });
}

test('rejects pixels that are not single-channel', () => {
  assert.throws(
    () => recognizeDigits({ pixels: new Uint8Array(300), width: 10, height: 10 }),
    RangeError,
  );
});
