import { SAMPLE_RATE_HZ, type Signal } from "./signal";

const ATTACK_S = 0.005;
const RELEASE_S = 0.08;

/** Lets each gain reduction decay exponentially over the samples that follow it. */
function extendReductions(reductions: Signal, timeConstantS: number): Signal {
  const decayPerSample = Math.exp(-1 / (timeConstantS * SAMPLE_RATE_HZ));
  let current = 0;
  return reductions.map((reduction) => {
    current = Math.max(reduction, current * decayPerSample);
    return current;
  });
}

/** A look-ahead limiter: no sample of the result exceeds `ceiling`, and none is clipped. */
export function limitPeaks(signal: Signal, ceiling: number): Signal {
  const required = signal.map((sample) => Math.max(0, 1 - ceiling / Math.abs(sample)));
  const released = extendReductions(required, RELEASE_S);
  const reductions = extendReductions(released.reverse(), ATTACK_S).reverse();
  return signal.map((sample, index) => sample * (1 - (reductions[index] ?? 0)));
}
