/** Returns a uniformly distributed number in [0, 1). */
export type RandomGenerator = () => number;

/** Returns a Mulberry32 generator: equal seeds give equal sequences on every engine. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  };
}
