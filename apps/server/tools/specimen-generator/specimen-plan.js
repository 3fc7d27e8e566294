import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { HELD_OUT_FAMILIES } from '../synthetic-data/font-families.js';
import { CARD_LAYOUTS } from './card-layouts.js';

const SCRIPTS = ['bilingual', 'arabic'];
const CAPTURES = [
  { grade: 'clean', effect: 'screenshot' },
  { grade: 'clean', effect: 'screenshot' },
  { grade: 'clean', effect: 'scan' },
  { grade: 'clean', effect: 'pdf-text' },
  { grade: 'photo' },
  { grade: 'photo', effect: 'far' },
  { grade: 'photo', effect: 'exif6' },
  { grade: 'photo', effect: 'turned90' },
  { grade: 'photo', effect: 'turned180' },
  { grade: 'photo', effect: 'turned270' },
  { grade: 'poor', effect: 'small' },
  { grade: 'poor', effect: 'blur' },
];

/** Returns the attributes of `count` specimens, with every option about equally frequent. */
export function planSpecimens(random, count) {
  const repeatOptions = (options) =>
    Array.from({ length: count }, (_, index) => options[index % options.length]);
  const [layouts, fonts, captures] = [Object.keys(CARD_LAYOUTS), HELD_OUT_FAMILIES, CAPTURES].map(
    (options) => random.shuffle(repeatOptions(options)),
  );
  const scripts = repeatOptions(SCRIPTS);
  return repeatOptions(DOCUMENT_KINDS).map((kind, index) => ({
    kind,
    script: scripts[index],
    layout: layouts[index],
    font: fonts[index],
    ...captures[index],
  }));
}
