import { shiftByCents } from "@/lib/music/cents";
import { createRandomGenerator } from "@/lib/random";
import { calculatePartialRatio } from "@/lib/strings/partialRatio";

/** Returns the next sample on each call. */
export type SampleGenerator = () => number;

/** An unbounded mono signal. Each call starts it from its first sample at `sampleRate`. */
export type Signal = (sampleRate: number) => SampleGenerator;

export const DEFAULT_SAMPLE_RATE = 48_000;

/** A string plucked at a fifth of its length, heard through a small microphone. */
const PLUCK_PARTIAL_AMPLITUDES = [1, 0.8, 0.55, 0.25, 0.08, 0.16, 0.2, 0.14];

/** Each partial's decay rate exceeds the previous one's by this fraction of the fundamental's. */
const DECAY_RATE_STEP = 0.35;

export interface PluckOptions {
  /** Peak amplitude of the fundamental. */
  amplitude?: number;
  /** Amplitudes of partials 1..n, as multiples of `amplitude`. */
  partialAmplitudes?: number[];
  /** B in f(k) = k · f(1) · √((1 + Bk²) / (1 + B)). Real strings have 1e-5 to 7e-4. */
  inharmonicity?: number;
  /** Time in which the fundamental decays by a factor of e. */
  decayTimeS?: number;
  /** Offset from the nominal frequency over time, as when a peg is turned. */
  getDetuneCents?: (timeS: number) => number;
  /** Seed of the partials' initial phases. */
  seed?: number;
}

/** A stiff string with the fundamental `frequencyHz`, plucked at the first sample. */
export function createPluck(frequencyHz: number, options: PluckOptions = {}): Signal {
  const {
    amplitude = 0.15,
    partialAmplitudes = PLUCK_PARTIAL_AMPLITUDES,
    inharmonicity = 5e-5,
    decayTimeS = 1.6,
    getDetuneCents = () => 0,
    seed = 1,
  } = options;

  return (sampleRate) => {
    const getRandom = createRandomGenerator(seed);
    const partials = partialAmplitudes
      .map((partialAmplitude, index) => ({
        frequencyRatio: calculatePartialRatio(index + 1, inharmonicity),
        amplitude: amplitude * partialAmplitude,
        decayPerSample: Math.exp(-(1 + DECAY_RATE_STEP * index) / (decayTimeS * sampleRate)),
        initialPhase: 2 * Math.PI * getRandom(),
      }))
      .filter((partial) => partial.frequencyRatio * frequencyHz < sampleRate / 2);
    let sampleIndex = 0;
    let phase = 0;

    return () => {
      const currentHz = shiftByCents(frequencyHz, getDetuneCents(sampleIndex / sampleRate));
      sampleIndex += 1;
      phase += (2 * Math.PI * currentHz) / sampleRate;
      let sample = 0;
      for (const partial of partials) {
        sample +=
          partial.amplitude * Math.sin(partial.frequencyRatio * phase + partial.initialPhase);
        partial.amplitude *= partial.decayPerSample;
      }
      return sample;
    };
  };
}

/** A steady harmonic tone: a sine unless `options.partialAmplitudes` is given. */
export function createTone(frequencyHz: number, options: PluckOptions = {}): Signal {
  return createPluck(frequencyHz, {
    partialAmplitudes: [1],
    inharmonicity: 0,
    decayTimeS: Infinity,
    ...options,
  });
}

export function createSilence(): Signal {
  return () => () => 0;
}

/** White noise, uniform in ±`amplitude`. */
export function createNoise(amplitude: number, seed = 1): Signal {
  return () => {
    const getRandom = createRandomGenerator(seed);
    return () => amplitude * (2 * getRandom() - 1);
  };
}

export function mixSignals(...signals: Signal[]): Signal {
  return (sampleRate) => {
    const generators = signals.map((signal) => signal(sampleRate));
    return () => generators.reduce((sum, generateSample) => sum + generateSample(), 0);
  };
}

export interface Segment {
  signal: Signal;
  durationS: number;
}

/** Plays `segments` in order, then silence. */
export function concatenateSegments(segments: Segment[]): Signal {
  return (sampleRate) => {
    const pendingSegments = [...segments];
    let generateSample: SampleGenerator;
    let remainingSampleCount = 0;

    return () => {
      while (remainingSampleCount === 0) {
        const segment = pendingSegments.shift() ?? { signal: createSilence(), durationS: Infinity };
        generateSample = segment.signal(sampleRate);
        remainingSampleCount = Math.round(segment.durationS * sampleRate);
      }
      remainingSampleCount -= 1;
      return generateSample();
    };
  };
}

export function delaySignal(signal: Signal, delayS: number): Signal {
  return concatenateSegments([
    { signal: createSilence(), durationS: delayS },
    { signal, durationS: Infinity },
  ]);
}

export function generateSamples(
  generateSample: SampleGenerator,
  sampleCount: number,
): Float32Array {
  return new Float32Array(sampleCount).map(generateSample);
}

export function renderSignal(
  signal: Signal,
  durationS: number,
  sampleRate = DEFAULT_SAMPLE_RATE,
): Float32Array {
  return generateSamples(signal(sampleRate), Math.round(durationS * sampleRate));
}
