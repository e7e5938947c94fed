import { applyRelease, DECAYING_FRAME_COUNT, SAMPLE_RATE } from "./signal";

/** The stiffness coefficient B of a steel string. */
const INHARMONICITY = 1.5e-5;
/** From the bridge, as a fraction of the string's length. */
const PLUCK_POSITION = 0.18;
/** The pick's width rounds the string's corner, which weakens the modes above this frequency. */
const PICK_CUTOFF_HZ = 3500;
const MAX_MODE_HZ = 9000;

/** Decay rates per second: a constant loss to the air, and internal losses that rise with frequency. */
const DAMPING = { constant: 0.5, perHz: 9e-4, perHzSquared: 1.5e-7 };

/** Motion towards the top drives the bridge and fades fast. Motion along the top rings on. */
const POLARIZATIONS = [
  { amplitude: 0.6, dampingScale: 2.5 },
  { amplitude: 0.4, dampingScale: 0.7 },
];

/** The air and top resonances of a steel-string body. */
const BODY_MODES = [
  { frequencyHz: 100, quality: 10, gain: 1.2 },
  { frequencyHz: 200, quality: 12, gain: 1.6 },
  { frequencyHz: 390, quality: 12, gain: 1 },
  { frequencyHz: 800, quality: 4, gain: 0.7 },
  { frequencyHz: 2600, quality: 1.2, gain: 1.4 },
];

/** The time that the string takes to leave the pick. */
const ATTACK_FRAME_COUNT = 0.002 * SAMPLE_RATE;

function addDampedCosine(
  output: Float32Array,
  frequencyHz: number,
  amplitude: number,
  decayPerS: number,
): void {
  const radius = Math.exp(-decayPerS / SAMPLE_RATE);
  const cosine = Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  let current = amplitude;
  let previous = (amplitude * cosine) / radius;
  for (let index = 0; index < output.length; index++) {
    output[index] += current;
    const next = 2 * radius * cosine * current - radius ** 2 * previous;
    previous = current;
    current = next;
  }
}

/** Sums the modes of a stiff, damped string that is released from a triangular shape. */
function calculateBridgeForce(fundamentalHz: number): Float32Array {
  const force = new Float32Array(DECAYING_FRAME_COUNT);
  for (let modeNumber = 1; modeNumber * fundamentalHz < MAX_MODE_HZ; modeNumber++) {
    const stretch = Math.sqrt((1 + INHARMONICITY * modeNumber ** 2) / (1 + INHARMONICITY));
    const modeHz = modeNumber * fundamentalHz * stretch;
    const pickGain = 1 / (1 + (modeHz / PICK_CUTOFF_HZ) ** 2);
    const modeGain = (pickGain * Math.sin(Math.PI * modeNumber * PLUCK_POSITION)) / modeNumber;
    const decayPerS =
      DAMPING.constant + DAMPING.perHz * modeHz + DAMPING.perHzSquared * modeHz ** 2;
    for (const { amplitude, dampingScale } of POLARIZATIONS)
      addDampedCosine(force, modeHz, modeGain * amplitude, decayPerS * dampingScale);
  }
  return force.map((value, index) => value * Math.min(1, index / ATTACK_FRAME_COUNT));
}

/** Adds each body mode, as a two-pole band-pass filter, to the direct sound. */
function applyBody(force: Float32Array): Float32Array {
  const output = force.slice();
  for (const { frequencyHz, quality, gain } of BODY_MODES) {
    const radius = Math.exp((-Math.PI * frequencyHz) / (quality * SAMPLE_RATE));
    const feedback = 2 * radius * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
    let current = 0;
    let previous = 0;
    for (let index = 2; index < force.length; index++) {
      const input = (1 - radius) * (force[index] - force[index - 2]);
      const next = input + feedback * current - radius ** 2 * previous;
      previous = current;
      current = next;
      output[index] += gain * current;
    }
  }
  return output;
}

export function renderGuitarNote(frequencyHz: number): Float32Array {
  return applyRelease(applyBody(calculateBridgeForce(frequencyHz)));
}
