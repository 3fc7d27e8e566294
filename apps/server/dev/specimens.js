import { readFileSync } from 'node:fs';

const SPECIMENS_URL = new URL('../../../dev/specimens/', import.meta.url);
const TRUTH = JSON.parse(readFileSync(new URL('truth.json', SPECIMENS_URL), 'utf8'));

/** Returns the `bytes` and true `fields` of a specimen, named without extension: `license-01`. */
export function readSpecimen(name) {
  const { file, fields } = TRUTH.find((entry) => entry.file.startsWith(`${name}.`));
  return { bytes: readFileSync(new URL(file, SPECIMENS_URL)), fields };
}
