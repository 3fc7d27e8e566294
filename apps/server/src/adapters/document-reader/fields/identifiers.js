import { parseNationalId } from '@mizalla/rules/person-fields';
import { findMakeByVin } from '@mizalla/rules/vehicle-catalogue';
import { parseVin } from '@mizalla/rules/vehicle-fields';
import { OTHER_PERSON_LABELS } from '../vocabulary/labels.js';
import { DOUBTFUL_CONFIDENCE, electValue, UNLABELLED_CEILING } from './elect-value.js';
import { getNumbers } from './numbers.js';
import { getWordRuns, joinWords } from './words.js';

const SEQUENCE_NUMBER_LENGTH = 9;
// About one misreading in ten passes a check digit; this doubles that as a safety margin.
const UNDETECTED_ERROR_RATE = 0.2;
const FAILED_CHECK_FACTOR = 0.4;

function applyCheckDigit(confidence, isValid) {
  return isValid ? 1 - (1 - confidence) * UNDETECTED_ERROR_RATE : confidence * FAILED_CHECK_FACTOR;
}

export function extractNationalId({ cells, captionNames }) {
  const numbers = cells.flatMap(getNumbers);
  // An unlabelled ID may be someone else's if their label was found without its number.
  const isUnaccountedFor = (label) =>
    captionNames.has(label) &&
    !numbers.some((number) => number.label === label && number.text.length > 8);
  const unlabelledCeiling = OTHER_PERSON_LABELS.some(isUnaccountedFor)
    ? DOUBTFUL_CONFIDENCE
    : UNLABELLED_CEILING;

  const votes = numbers
    .filter(({ label }) => ![...OTHER_PERSON_LABELS, 'sequenceNumber'].includes(label))
    .map((number) => ({ ...number, ...parseNationalId(number.text) }))
    .filter(({ value, text }) => value === text)
    .map(({ value, warning, confidence, label }) => ({
      value,
      confidence: applyCheckDigit(confidence, !warning),
      ceiling: label === 'id' ? 1 : unlabelledCeiling,
    }));
  return electValue(votes);
}

export function extractSequenceNumber({ cells }) {
  const votes = cells
    .flatMap(getNumbers)
    .filter(({ text, label }) => (label === 'sequenceNumber' ? /^\d{7,9}$/ : /^\d{9}$/).test(text))
    .filter(({ label }) => !['id', 'vehicleUser', 'vin'].includes(label))
    .map(({ text, confidence, label }) => ({
      value: text.padStart(SEQUENCE_NUMBER_LENGTH, '0'),
      confidence,
      // A shorter number is either an old one or one with a digit missed.
      ceiling:
        label === 'sequenceNumber' && text.length === SEQUENCE_NUMBER_LENGTH
          ? 1
          : DOUBTFUL_CONFIDENCE,
    }));
  return electValue(votes);
}

function isStrayLetter({ text, confidence }) {
  return /^[ilr]$/.test(text) && confidence < 0.9;
}

export function extractVin({ cells }) {
  const votes = cells
    // A VIN has no lower case, so an unsure lower-case letter is an artefact of the recogniser.
    .flatMap(({ latinWords }) => getWordRuns(latinWords.filter((word) => !isStrayLetter(word))))
    .map((words) => joinWords(words, ''))
    .map(({ text, confidence }) => ({
      confidence,
      ...parseVin(text.replace(/[OQ]/gi, '0').replace(/[Iil]/g, '1')),
    }))
    .filter(({ value }) => /[A-Z].*\d{4}$/.test(value))
    .map(({ value, warning, confidence }) => ({
      value,
      confidence: applyCheckDigit(confidence, !warning),
      ceiling: findMakeByVin(value) || confidence > 0.8 ? 1 : DOUBTFUL_CONFIDENCE,
    }));
  return electValue(votes);
}
