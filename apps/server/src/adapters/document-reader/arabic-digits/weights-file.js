import { readFileSync, writeFileSync } from 'node:fs';
import { PARAMETER_COUNT } from './architecture.js';

export const WEIGHTS_URL = new URL('weights.bin', import.meta.url);

// Each parameter is a little-endian 16-bit fixed-point number between -16 and 16.
const BYTES_PER_PARAMETER = 2;
const FIXED_POINT_SCALE = 2048;

export function readParameters(path) {
  const bytes = readFileSync(path);
  const expectedLength = PARAMETER_COUNT * BYTES_PER_PARAMETER;
  if (bytes.length !== expectedLength) {
    throw new Error(`${path} has ${bytes.length} bytes; the architecture needs ${expectedLength}`);
  }
  return Float32Array.from(
    { length: PARAMETER_COUNT },
    (_, index) => bytes.readInt16LE(index * BYTES_PER_PARAMETER) / FIXED_POINT_SCALE,
  );
}

export function writeParameters(path, parameters) {
  const bytes = Buffer.alloc(parameters.length * BYTES_PER_PARAMETER);
  parameters.forEach((value, index) => {
    bytes.writeInt16LE(Math.round(value * FIXED_POINT_SCALE), index * BYTES_PER_PARAMETER);
  });
  writeFileSync(path, bytes);
}
