import { calculateModulo, createRange } from "@/lib/math";
import { calculateMean, calculateSum, calculateWeightedMean } from "@/lib/statistics";

import { calculateHannWeight } from "./signal";

/** The harmonics from which the pitch curve is measured. */
const HARMONIC_NUMBERS = createRange(1, 7);
const MAX_LOCKED_HARMONIC_COUNT = 16;
const LOCK_HOP_FRAME_COUNT = 200;
/** About 20 ms: a tenth of a vibrato's period. */
const MIN_WINDOW_FRAME_COUNT = 900;
/** A window of whole cycles separates the harmonics. */
const MIN_WINDOW_CYCLE_COUNT = 4;

interface Harmonic {
  amplitude: number;
  phaseCycles: number;
}

function measureHarmonics(
  loop: Float32Array,
  period: number,
  center: number,
  harmonicNumbers = HARMONIC_NUMBERS,
): Harmonic[] {
  const cycleCount = Math.max(MIN_WINDOW_CYCLE_COUNT, Math.ceil(MIN_WINDOW_FRAME_COUNT / period));
  const radius = (cycleCount * period) / 2;
  const start = Math.ceil(center - radius);
  const windowed = createRange(start, Math.ceil(center + radius)).map(
    (index) =>
      calculateHannWeight((index - center) / radius) * loop[calculateModulo(index, loop.length)],
  );

  return harmonicNumbers.map((harmonicNumber) => {
    // Goertzel's recurrence, whose result has the phase of the window's last frame.
    const stepRad = (2 * Math.PI * harmonicNumber) / period;
    const feedback = 2 * Math.cos(stepRad);
    let current = 0;
    let previous = 0;
    for (const value of windowed) {
      const next = value + feedback * current - previous;
      previous = current;
      current = next;
    }
    const real = current - previous * Math.cos(stepRad);
    const imaginary = previous * Math.sin(stepRad);
    const phaseRad = Math.atan2(imaginary, real) - stepRad * (start + windowed.length - 1);
    return {
      amplitude: (2 * Math.hypot(real, imaginary)) / radius,
      phaseCycles: phaseRad / (2 * Math.PI),
    };
  });
}

/** Returns by how many cycles the tone gained on its mean pitch between two measurements. */
function calculatePhaseGain(before: Harmonic[], after: Harmonic[]): number {
  return calculateWeightedMean(
    HARMONIC_NUMBERS.map((harmonicNumber, index) => {
      const gain = after[index].phaseCycles - before[index].phaseCycles;
      return {
        value: (gain - Math.round(gain)) / harmonicNumber,
        weight: before[index].amplitude * after[index].amplitude,
      };
    }),
  );
}

function measurePhaseGains(loop: Float32Array, cycleCount: number): number[] {
  const period = loop.length / cycleCount;
  const spectra = createRange(0, cycleCount + 1).map((cycleIndex) =>
    measureHarmonics(loop, period, cycleIndex * period),
  );
  return spectra.slice(1).map((after, index) => calculatePhaseGain(spectra[index], after));
}

/** A recording is up to 35 cents from `nominalPeriod`, which adds up to several cycles in a loop. */
export function countCycles(loop: Float32Array, nominalPeriod: number): number {
  const nominalCount = Math.round(loop.length / nominalPeriod);
  return nominalCount + Math.round(calculateSum(measurePhaseGains(loop, nominalCount)));
}

/**
 * Returns a function from a phase, in cycles, to the frame at which `loop` reaches it. Reading the
 * loop at evenly spaced phases removes its vibrato.
 */
export function createPhaseMap(
  loop: Float32Array,
  cycleCount: number,
): (phaseCycles: number) => number {
  const period = loop.length / cycleCount;
  const gains = measurePhaseGains(loop, cycleCount);
  const meanGain = calculateMean(gains);
  const leadsCycles = [0];
  gains.forEach((gain, index) => leadsCycles.push(leadsCycles[index] + gain - meanGain));

  return (phaseCycles) => {
    const index = Math.floor(phaseCycles) % cycleCount;
    const fraction = phaseCycles % 1;
    const leadCycles = (1 - fraction) * leadsCycles[index] + fraction * leadsCycles[index + 1];
    return (phaseCycles - leadCycles) * period;
  };
}

/**
 * Holds each harmonic at one phase, and keeps its level and the noise around it. A violin's body
 * turns vibrato into a different phase swing per harmonic, which no resampling can undo.
 */
export function lockHarmonicPhases(loop: Float32Array, cycleCount: number): Float32Array {
  const period = loop.length / cycleCount;
  const harmonicNumbers = createRange(
    1,
    Math.min(MAX_LOCKED_HARMONIC_COUNT + 1, Math.floor(period / 2)),
  );
  const hopCount = Math.round(loop.length / LOCK_HOP_FRAME_COUNT);
  const hopLength = loop.length / hopCount;
  const targets = measureHarmonics(loop, period, 0, harmonicNumbers);
  const output = loop.slice();

  for (const hopIndex of createRange(1, hopCount)) {
    const center = hopIndex * hopLength;
    measureHarmonics(loop, period, center, harmonicNumbers).forEach(
      ({ amplitude, phaseCycles }, index) => {
        for (let frame = Math.ceil(center - hopLength); frame < center + hopLength; frame++) {
          const carrierCycles = (harmonicNumbers[index] * frame) / period;
          const locked = Math.cos(2 * Math.PI * (carrierCycles + targets[index].phaseCycles));
          const measured = Math.cos(2 * Math.PI * (carrierCycles + phaseCycles));
          output[frame] +=
            (1 - Math.abs(frame - center) / hopLength) * amplitude * (locked - measured);
        }
      },
    );
  }
  return output;
}
