import { readFileSync } from 'node:fs';

function readWordList(fileName) {
  return readFileSync(new URL(fileName, import.meta.url), 'utf8')
    .trim()
    .split(/\s+/);
}

/** Name parts common among Saudi citizens and the larger resident communities. Model-labelled. */
export const NAME_PARTS = [
  'بن',
  'بنت',
  'عبد',
  ...readWordList('given-names.txt'),
  ...readWordList('family-names.txt'),
];
