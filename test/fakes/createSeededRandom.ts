import type { RandomSource } from "../../src/core/platform/services";

/** The parameters of the Park–Miller generator. */
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** Returns the same fractions for the same `seed` (1 to 2^31 − 2), and sequential UUIDs. */
export function createSeededRandom(seed = 123_456_789): RandomSource {
  let value = seed;
  let uuidCount = 0;

  return {
    getFraction() {
      value = (value * MULTIPLIER) % MODULUS;
      return value / MODULUS;
    },
    createUuid() {
      uuidCount += 1;
      return `${uuidCount.toString(16).padStart(8, "0")}-0000-4000-8000-000000000000`;
    },
  };
}
