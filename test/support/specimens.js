import { readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from './processes.js';

const SPECIMENS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/specimens');
const TRUTH = JSON.parse(readFileSync(path.join(SPECIMENS_DIRECTORY, 'truth.json'), 'utf8'));

/** Returns the path and printed fields of a specimen, named like 'license-01'. */
export function getSpecimen(name) {
  const { file, fields } = TRUTH.find((entry) => entry.file.startsWith(name));
  return { path: path.join(SPECIMENS_DIRECTORY, file), fields };
}
