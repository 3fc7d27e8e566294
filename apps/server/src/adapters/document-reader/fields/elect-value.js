import { groupBy, sortBy, sumBy } from 'es-toolkit';

/**
 * @typedef {object} Vote One independent observation of a field.
 * @property {string} value
 * @property {number} confidence How likely it is that `value` was read correctly.
 * @property {number} [ceiling] How likely it is that the observed text belongs to this field.
 */

const MAX_VOTE_CONFIDENCE = 0.995;
// Two misreadings rarely produce the same value, so agreement multiplies the odds.
const AGREEMENT_FACTOR = 8;

/** The confidence of a value that is worth showing but must be checked by the user. */
export const DOUBTFUL_CONFIDENCE = 0.55;
/** The ceiling of a value that is recognised by its form alone. */
export const UNLABELLED_CEILING = 0.8;

function convertToOdds(probability) {
  return probability / (1 - probability);
}

function combineOdds(votes) {
  return votes
    .map(({ confidence }) => Math.min(confidence, MAX_VOTE_CONFIDENCE))
    .map(convertToOdds)
    .reduce((total, odds) => total + odds + AGREEMENT_FACTOR * total * odds);
}

/** Returns the best-supported `{ value, confidence }`, or undefined if there are no votes. */
export function electValue(votes) {
  const candidates = Object.values(groupBy(votes, ({ value }) => value)).map((group) => ({
    value: group[0].value,
    odds: combineOdds(group),
    ceiling: Math.max(...group.map(({ ceiling = 1 }) => ceiling)),
  }));
  const getWeight = ({ odds, ceiling }) => Math.min(odds, convertToOdds(ceiling));
  const winner = sortBy(candidates, [getWeight, 'odds']).at(-1);
  if (!winner) return undefined;
  // The 1 stands for the possibility that every candidate is wrong.
  return {
    value: winner.value,
    confidence: getWeight(winner) / (1 + sumBy(candidates, getWeight)),
  };
}
