import { groupBy, maxBy, sumBy } from 'es-toolkit';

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
export const DOUBTFUL = 0.55;

function combineOdds(votes) {
  return votes
    .map(({ confidence }) => Math.min(confidence, MAX_VOTE_CONFIDENCE))
    .map((confidence) => confidence / (1 - confidence))
    .reduce((total, odds) => total + odds + AGREEMENT_FACTOR * total * odds);
}

/** Returns the best-supported `{ value, confidence }`, or undefined if there are no votes. */
export function electValue(votes) {
  const candidates = Object.values(groupBy(votes, ({ value }) => value)).map((group) => ({
    value: group[0].value,
    odds: combineOdds(group),
    ceiling: Math.max(...group.map(({ ceiling = 1 }) => ceiling)),
  }));
  const getWeight = ({ odds, ceiling }) =>
    ceiling < 1 ? Math.min(odds, ceiling / (1 - ceiling)) : odds;
  const winner = maxBy(candidates, (candidate) => getWeight(candidate) + candidate.odds * 1e-9);
  if (!winner) return undefined;
  return {
    value: winner.value,
    confidence: getWeight(winner) / (1 + sumBy(candidates, getWeight)),
  };
}
