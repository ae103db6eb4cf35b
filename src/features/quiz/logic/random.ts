import type {RandomSource} from '@core/services';

// The Park–Miller generator, whose products fit a double without bitwise operations.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export const MAX_SEED = MODULUS - 1;

export function createSeed(random: RandomSource): number {
  return 1 + Math.floor(random() * MAX_SEED);
}

/** `seed` is an integer from 1 to `MAX_SEED`. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns a copy in ascending order of key. Items with equal keys keep their order. */
export function sortByKey<T>(items: T[], getKey: (item: T) => number): T[] {
  return items
    .map((item, index) => ({item, index, key: getKey(item)}))
    .sort(
      (first, second) => first.key - second.key || first.index - second.index,
    )
    .map(({item}) => item);
}

export function shuffleItems<T>(items: T[], random: RandomSource): T[] {
  return sortByKey(items, random);
}
