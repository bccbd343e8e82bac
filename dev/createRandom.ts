/** Returns a number in [min, max). */
export type GetRandom = (min: number, max: number) => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same positive `seed` always gives the same sequence. */
export function createRandom(seed: number): GetRandom {
  let state = (seed * MULTIPLIER) % MODULUS;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (max - min) * (state / MODULUS);
  };
}
