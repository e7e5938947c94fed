import { calculatePartialRatio } from "@/lib/strings/partialRatio";

import type { ModelledInstrument } from "./modelledInstruments";
import { applyRelease, DECAYING_FRAME_COUNT, SAMPLE_RATE } from "./signal";

const MAX_MODE_HZ = 9000;

/** Motion towards the top drives the bridge and fades fast. Motion along the top rings on. */
const POLARIZATIONS = [
  { amplitude: 0.6, dampingScale: 2.5 },
  { amplitude: 0.4, dampingScale: 0.7 },
];

/** The time that the string takes to leave the pick or finger. */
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
function calculateBridgeForce(
  { inharmonicity, pluckPosition, pluckCutoffHz, damping }: ModelledInstrument,
  fundamentalHz: number,
): Float32Array {
  const force = new Float32Array(DECAYING_FRAME_COUNT);
  for (let modeNumber = 1; modeNumber * fundamentalHz < MAX_MODE_HZ; modeNumber++) {
    const modeHz = fundamentalHz * calculatePartialRatio(modeNumber, inharmonicity);
    const pluckGain = 1 / (1 + (modeHz / pluckCutoffHz) ** 2);
    const modeGain = (pluckGain * Math.sin(Math.PI * modeNumber * pluckPosition)) / modeNumber;
    const decayPerS =
      damping.constant + damping.perHz * modeHz + damping.perHzSquared * modeHz ** 2;
    for (const { amplitude, dampingScale } of POLARIZATIONS)
      addDampedCosine(force, modeHz, modeGain * amplitude, decayPerS * dampingScale);
  }
  return force.map((value, index) => value * Math.min(1, index / ATTACK_FRAME_COUNT));
}

/** Adds each body mode, as a two-pole band-pass filter, to the direct sound. */
function applyBody({ bodyModes }: ModelledInstrument, force: Float32Array): Float32Array {
  const output = force.slice();
  for (const { frequencyHz, quality, gain } of bodyModes) {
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

export function renderPluckedNote(
  instrument: ModelledInstrument,
  frequencyHz: number,
): Float32Array {
  return applyRelease(applyBody(instrument, calculateBridgeForce(instrument, frequencyHz)));
}
