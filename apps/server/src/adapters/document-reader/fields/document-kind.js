import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { maxBy } from 'es-toolkit';

const DISTINCTIVE_LABELS = {
  identity: ['birthPlace', 'copyNumber', 'occupation', 'employer', 'religion'],
  license: ['licenseType', 'bloodType', 'restrictions'],
  registration: [
    'plate',
    'vin',
    'make',
    'model',
    'year',
    'colour',
    'sequenceNumber',
    'registrationType',
    'weight',
    'capacity',
  ],
};
const HEADING_SCORE = 3;
const DECISIVE_MARGIN = 2;

/** Returns the kind that the headings and labels indicate, favouring `expectedKind` if unclear. */
export function detectKind({ captionNames }, expectedKind) {
  const getScore = (kind) =>
    (captionNames.has(kind) ? HEADING_SCORE : 0) +
    DISTINCTIVE_LABELS[kind].filter((label) => captionNames.has(label)).length;
  const likeliestKind = maxBy(DOCUMENT_KINDS, getScore);
  return getScore(likeliestKind) - getScore(expectedKind) >= DECISIVE_MARGIN
    ? likeliestKind
    : expectedKind;
}
