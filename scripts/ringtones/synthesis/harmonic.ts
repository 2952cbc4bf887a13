import type { Instrument, Note } from "../Composition";
import {
  createBandNoise,
  easeInOut,
  generateSignal,
  MAX_PARTIAL_HZ,
  SAMPLE_RATE_HZ,
  TWO_PI,
} from "./signal";

interface HarmonicOptions {
  /** Gains at the peak of the envelope, from the fundamental upwards. */
  harmonicGains: number[];
  attackS: number;
  releaseS: number;
  /** Fraction of the note's length that passes before the release starts. */
  gateRatio: number;
  /** The envelope falls exponentially towards `level` after the attack. */
  sustain?: { level: number; timeConstantS: number };
  /** How much the upper harmonics fade with the envelope: 0 for an oscillator, 0.4 for brass. */
  brightnessTracking?: number;
  vibrato?: { rateHz: number; depthCents: number };
  /** One oscillator per entry. */
  detuningsCents?: number[];
  /** How far below its pitch a note starts. */
  scoopCents?: number;
  breathGain?: number;
}

const VIBRATO_ONSET_S = 0.35;
const SCOOP_TIME_CONSTANT_S = 0.02;

function getGlideFrequency({ frequenciesHz }: Note, progress: number): number {
  const position = Math.min(progress, 1) * (frequenciesHz.length - 1);
  const segmentIndex = Math.floor(position);
  const startHz = frequenciesHz[segmentIndex] ?? frequenciesHz[0];
  const endHz = frequenciesHz[segmentIndex + 1] ?? startHz;
  return startHz * (endHz / startHz) ** easeInOut(position - segmentIndex);
}

/** A blown or electronic tone: additive harmonics that sound for the length of the note. */
export function createHarmonicInstrument({
  harmonicGains,
  attackS,
  releaseS,
  gateRatio,
  sustain = { level: 1, timeConstantS: 1 },
  brightnessTracking = 0,
  vibrato = { rateHz: 0, depthCents: 0 },
  detuningsCents = [0],
  scoopCents = 0,
  breathGain = 0,
}: HarmonicOptions): Instrument {
  const getEnvelope = (timeS: number, gateS: number) =>
    easeInOut(timeS / attackS) *
    (sustain.level + (1 - sustain.level) * Math.exp(-timeS / sustain.timeConstantS)) *
    (1 - easeInOut((timeS - gateS) / releaseS));

  const getPitchOffsetCents = (timeS: number) =>
    vibrato.depthCents *
      easeInOut(timeS / VIBRATO_ONSET_S) *
      Math.sin(TWO_PI * vibrato.rateHz * timeS) -
    scoopCents * Math.exp(-timeS / SCOOP_TIME_CONSTANT_S);

  return (note, getRandom) => {
    const gateS = note.durationS * gateRatio;
    const harmonicCount = Math.floor(MAX_PARTIAL_HZ / Math.max(...note.frequenciesHz));
    const audibleGains = harmonicGains.slice(0, harmonicCount);
    const oscillators = detuningsCents.map((cents) => ({
      frequencyRatio: 2 ** (cents / 1200),
      startPhase: Math.PI * getRandom(),
    }));
    const getBreath = createBandNoise(2 * note.frequenciesHz[0], getRandom);
    let phase = 0;

    return generateSignal(gateS + releaseS, (timeS) => {
      const frequencyHz =
        getGlideFrequency(note, timeS / gateS) * 2 ** (getPitchOffsetCents(timeS) / 1200);
      phase += (TWO_PI * frequencyHz) / SAMPLE_RATE_HZ;
      const envelope = getEnvelope(timeS, gateS);
      const rollOffPerHarmonic = envelope ** brightnessTracking;
      let sample = breathGain * getBreath();
      for (const { frequencyRatio, startPhase } of oscillators) {
        let rollOff = 1 / oscillators.length;
        audibleGains.forEach((gain, index) => {
          // Quadratic phase offsets lower the crest factor and leave the spectrum unchanged.
          const phaseOffset = (Math.PI * index * index) / audibleGains.length;
          const harmonicPhase = (index + 1) * (phase * frequencyRatio + startPhase) + phaseOffset;
          sample += gain * rollOff * Math.sin(harmonicPhase);
          rollOff *= rollOffPerHarmonic;
        });
      }
      return envelope * sample;
    });
  };
}
