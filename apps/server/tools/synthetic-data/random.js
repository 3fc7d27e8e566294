import { MersenneTwister19937, Random } from 'random-js';

/** Returns a generator whose sequence depends only on the integers in `seeds`. */
export function createRandom(...seeds) {
  return new Random(MersenneTwister19937.seedWithArray(seeds));
}

export function generateDigits(random, length) {
  return random.string(length, '0123456789');
}
