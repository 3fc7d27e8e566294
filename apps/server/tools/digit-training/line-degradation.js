import sharp from 'sharp';
import { createRandom } from '../synthetic-data/random.js';

// Drawing a random number for each pixel would cost more than rendering the line.
const noiseRandom = createRandom(0);
const NOISE_TABLE = Float32Array.from({ length: 2 ** 18 }, () => noiseRandom.real(-1, 1));

/** Prints the ink on unevenly lit, noisy paper. A horizontal wave bends the strokes. */
function composeGreyPixels(random, { rgba, width, height }) {
  const lightLevel = random.real(110, 250);
  const darkLevel = lightLevel * random.real(0.03, 0.6);
  const [paperLevel, inkLevel] = random.bool(0.9)
    ? [lightLevel, darkLevel]
    : [darkLevel, lightLevel];
  const lightingSlope = (random.pick([0, 1]) * random.real(-0.35, 0.35)) / width;
  const noiseAmplitude = random.pick([0, 0.1, 0.25]) * random.real(0, lightLevel - darkLevel);
  const noiseOffset = random.integer(0, NOISE_TABLE.length - width * height);
  const [waveAmplitude, waveFrequency, wavePhase] = [0.9, 0.4, 2 * Math.PI].map((max) =>
    random.real(0, max),
  );

  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    const shift = waveAmplitude * Math.sin(y * waveFrequency + wavePhase);
    for (let x = 0; x < width; x++) {
      const sourceX = Math.min(width - 2, Math.max(0, x + shift));
      const leftX = Math.floor(sourceX);
      const alphaIndex = (y * width + leftX) * 4 + 3;
      const alpha =
        rgba[alphaIndex] + (sourceX - leftX) * (rgba[alphaIndex + 4] - rgba[alphaIndex]);
      const level = paperLevel + ((inkLevel - paperLevel) * alpha) / 255;
      const noise = noiseAmplitude * NOISE_TABLE[noiseOffset + y * width + x];
      pixels[y * width + x] = level * (1 + lightingSlope * (x - width / 2)) + noise;
    }
  }
  return pixels;
}

async function compressImage(image, quality) {
  return sharp(await image.jpeg({ quality }).toBuffer()).toColourspace('b-w');
}

/** Imitates a photograph of a drawn line: lighting, noise, low resolution, blur and JPEG. */
export async function degradeLine(random, drawing) {
  const scale = random.bool(0.55) ? 1 : random.real(0.45, 1);
  const [width, height] = [drawing.width, drawing.height].map((size) => Math.ceil(size * scale));
  const raw = { width: drawing.width, height: drawing.height, channels: 1 };
  const image = sharp(composeGreyPixels(random, drawing), { raw })
    .resize(width, height, { fit: 'fill' })
    .blur(random.bool(0.5) && { sigma: random.real(0.7, 1.7) * scale, minAmplitude: 0.05 })
    .toColourspace('b-w');
  const output = random.bool(0.3) ? await compressImage(image, random.integer(30, 80)) : image;
  return { pixels: await output.raw().toBuffer(), width, height };
}
