import { createRandomGenerator } from "../random";

export const TICK_SAMPLE_RATE = 48_000;

export type TickSound = "bell" | "accent" | "beat" | "subdivision";

/** One resonance of a struck body. Its amplitude falls to 1/e in `decayMs`. */
interface Mode {
  frequencyHz: number;
  decayMs: number;
  /** A negative mode starts in opposite phase. Modes that all start in phase add up to a low pop. */
  gain: number;
}

/** A slit block: one strong cavity resonance, and inharmonic plate modes that wood damps quickly. */
const WOOD_BLOCK_MODES: Mode[] = [
  { frequencyHz: 590, decayMs: 9, gain: -0.25 },
  { frequencyHz: 1080, decayMs: 15, gain: 1 },
  { frequencyHz: 1290, decayMs: 8, gain: -0.3 },
  { frequencyHz: 1870, decayMs: 8, gain: -0.45 },
  { frequencyHz: 2740, decayMs: 5.5, gain: -0.4 },
  { frequencyHz: 3910, decayMs: 3.5, gain: 0.28 },
  { frequencyHz: 5480, decayMs: 2, gain: 0.18 },
];

/** A small dome bell. Its slight asymmetry splits the low modes into pairs that beat slowly. */
const BELL_MODES: Mode[] = [
  { frequencyHz: 2032, decayMs: 170, gain: 0.8 },
  { frequencyHz: 2037, decayMs: 150, gain: 0.25 },
  { frequencyHz: 5263, decayMs: 85, gain: -0.36 },
  { frequencyHz: 5274, decayMs: 75, gain: -0.14 },
  { frequencyHz: 9410, decayMs: 35, gain: 0.18 },
  { frequencyHz: 14_180, decayMs: 14, gain: 0.08 },
];

/** The noise of the stick's contact, relative to a mode's gain. */
const CONTACT_NOISE = { gain: 0.35, decayMs: 1.2, seed: 1 };

/** Returns the modes of a block that sounds `pitchRatio` higher. A smaller block decays sooner. */
function scaleWoodBlock(pitchRatio: number, gain = 1): Mode[] {
  return WOOD_BLOCK_MODES.map((mode) => ({
    frequencyHz: mode.frequencyHz * pitchRatio,
    decayMs: mode.decayMs / pitchRatio,
    gain: mode.gain * gain,
  }));
}

/** Each `peak` leaves headroom for the bell's tail under the following ticks at 300 BPM. */
const SOUND_MODELS: Record<TickSound, { modes: Mode[]; durationMs: number; peak: number }> = {
  bell: { modes: [...BELL_MODES, ...scaleWoodBlock(1, 0.7)], durationMs: 800, peak: 0.8 },
  accent: { modes: scaleWoodBlock(1.34), durationMs: 80, peak: 0.84 },
  beat: { modes: WOOD_BLOCK_MODES, durationMs: 100, peak: 0.62 },
  subdivision: { modes: scaleWoodBlock(0.84), durationMs: 100, peak: 0.25 },
};

function convertMsToFrames(durationMs: number): number {
  return (durationMs * TICK_SAMPLE_RATE) / 1000;
}

/** Adds a damped sinusoid, as a two-pole resonator: Hermes is too slow for a `sin` per frame. */
function addMode(samples: Float32Array, { frequencyHz, decayMs, gain }: Mode): void {
  const phaseStep = (2 * Math.PI * frequencyHz) / TICK_SAMPLE_RATE;
  const poleRadius = Math.exp(-1 / convertMsToFrames(decayMs));
  const feedback = 2 * poleRadius * Math.cos(phaseStep);
  const damping = poleRadius ** 2;
  const frameCount = countAudibleFrames(samples, decayMs);
  let previous = 0;
  let current = gain * poleRadius * Math.sin(phaseStep);

  for (let frame = 1; frame < frameCount; frame++) {
    samples[frame] += current;
    const next = feedback * current - damping * previous;
    previous = current;
    current = next;
  }
}

function addContactNoise(samples: Float32Array): void {
  const { gain, decayMs, seed } = CONTACT_NOISE;
  const getRandom = createRandomGenerator(seed);
  const frameCount = countAudibleFrames(samples, decayMs);

  for (let frame = 1; frame < frameCount; frame++) {
    samples[frame] += gain * (2 * getRandom() - 1) * Math.exp(-frame / convertMsToFrames(decayMs));
  }
}

/** After ten time constants a component is 87 dB down. */
function countAudibleFrames(samples: Float32Array, decayMs: number): number {
  return Math.min(samples.length, convertMsToFrames(10 * decayMs));
}

/** Renders `sound` by modal synthesis. Its last quarter fades out, so that it ends at zero. */
export function renderTickSound(sound: TickSound): Float32Array<ArrayBuffer> {
  const { modes, durationMs, peak } = SOUND_MODELS[sound];
  const samples = new Float32Array(convertMsToFrames(durationMs));
  modes.forEach((mode) => addMode(samples, mode));
  addContactNoise(samples);

  const gain = peak / samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const lastFrame = samples.length - 1;
  return samples.map((sample, frame) => sample * gain * Math.min(1, 4 * (1 - frame / lastFrame)));
}
