export const INPUT_HEIGHT = 32;

// ٠ and ١ are narrow, and CTC needs two frames for each repeated character.
const HORIZONTAL_STRETCH = 1.25;
const PADDING_COLUMNS = 6;
// Stops the noise of a blank crop from being amplified into strokes.
const MIN_CONTRAST = 16;

/** Resamples each row to `outputLength` with a triangle filter, and transposes the result. */
function resampleRowsToColumns(source, rowLength, outputLength) {
  const rowCount = source.length / rowLength;
  const output = new Float32Array(outputLength * rowCount);
  const step = rowLength / outputLength;
  const radius = Math.max(1, step);
  for (let outputIndex = 0; outputIndex < outputLength; outputIndex++) {
    const center = (outputIndex + 0.5) * step - 0.5;
    const firstIndex = Math.max(0, Math.ceil(center - radius));
    const lastIndex = Math.min(rowLength - 1, Math.floor(center + radius));
    for (let row = 0; row < rowCount; row++) {
      let weightedSum = 0;
      let totalWeight = 0;
      for (let index = firstIndex; index <= lastIndex; index++) {
        const weight = radius - Math.abs(index - center);
        weightedSum += weight * source[row * rowLength + index];
        totalWeight += weight;
      }
      output[outputIndex * rowCount + row] = weightedSum / totalWeight;
    }
  }
  return output;
}

function computeGreyQuantiles(greyLevels, fractions) {
  const cumulativeCounts = new Uint32Array(256);
  for (const greyLevel of greyLevels) cumulativeCounts[Math.trunc(greyLevel)]++;
  for (let level = 1; level < 256; level++) cumulativeCounts[level] += cumulativeCounts[level - 1];
  return fractions.map((fraction) =>
    cumulativeCounts.findIndex((count) => count >= fraction * greyLevels.length),
  );
}

/**
 * Converts a grey line crop to the network's input: column-major, INPUT_HEIGHT high, background
 * near 0 and ink near 1. Position `x` of the crop becomes `x * scaleX + offsetX`.
 */
export function normalizeLine({ pixels, width, height }) {
  const scaledWidth = Math.ceil((width / height) * INPUT_HEIGHT * HORIZONTAL_STRETCH);
  const columns = resampleRowsToColumns(pixels, width, scaledWidth);
  const greyLevels = resampleRowsToColumns(columns, height, INPUT_HEIGHT);

  // The median is the background, and the ink is the extreme that lies further from it.
  const [darkest, background, lightest] = computeGreyQuantiles(greyLevels, [0.01, 0.5, 0.99]);
  const polarity = lightest - background > background - darkest ? 1 : -1;
  const gain = polarity / Math.max(lightest - background, background - darkest, MIN_CONTRAST);

  const values = new Float32Array((scaledWidth + 2 * PADDING_COLUMNS) * INPUT_HEIGHT);
  for (let x = 0; x < scaledWidth; x++) {
    for (let y = 0; y < INPUT_HEIGHT; y++) {
      const greyLevel = greyLevels[y * scaledWidth + x];
      values[(x + PADDING_COLUMNS) * INPUT_HEIGHT + y] = (greyLevel - background) * gain;
    }
  }
  return { values, scaleX: scaledWidth / width, offsetX: PADDING_COLUMNS };
}
