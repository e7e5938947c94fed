import { clamp } from "../math";
import { CENTS_PER_COMMA } from "../music/makam";
import { IN_TUNE_TOLERANCE_CENTS, type TunerState } from "./tunerState";

const RANGES_BY_UNIT = { cent: { normal: 50, precise: 10 }, comma: { normal: 2.5, precise: 0.5 } };
const CENTS_PER_UNIT = { cent: 1, comma: CENTS_PER_COMMA };

/** The deflection from which each LED beside the centre lights. They are denser near the target. */
const LED_THRESHOLDS = [0, 0.1, 0.2, 0.4, 0.7];
export const LEDS_PER_SIDE = LED_THRESHOLDS.length;

/** Faster than this, the eye loses the wave's direction. */
const MAX_DRIFT_CYCLES_PER_SECOND = 3;

export function isPrecise({ toleranceCents }: TunerState): boolean {
  return toleranceCents < IN_TUNE_TOLERANCE_CENTS;
}

/** Returns the offset at either end of a display's scale, in `state.offsetUnit`. */
export function getScaleRange(state: TunerState): number {
  return RANGES_BY_UNIT[state.offsetUnit][isPrecise(state) ? "precise" : "normal"];
}

export function getRangeCents(state: TunerState): number {
  return getScaleRange(state) * CENTS_PER_UNIT[state.offsetUnit];
}

/** Returns the reading's position on the scale, from −1 to 1, or 0 without a reading. */
export function calculateDeflection(state: TunerState): number {
  return clamp((state.reading?.cents ?? 0) / getRangeCents(state), -1, 1);
}

/** As `calculateDeflection`, but 0 throughout the tolerance. */
export function calculateOutOfTuneDeflection(state: TunerState): number {
  return state.reading?.direction === "inTune" ? 0 : calculateDeflection(state);
}

/** Returns the outermost lit LED, counted from the centre. Negative is flat. */
export function calculateLedIndex(state: TunerState): number {
  const deflection = calculateOutOfTuneDeflection(state);
  return (
    Math.sign(deflection) *
    LED_THRESHOLDS.filter((threshold) => Math.abs(deflection) > threshold).length
  );
}

/** Positive is sharp. The square root keeps the drift of a small offset visible. */
export function calculateDriftCyclesPerSecond(state: TunerState): number {
  const deflection = calculateOutOfTuneDeflection(state);
  return Math.sign(deflection) * Math.sqrt(Math.abs(deflection)) * MAX_DRIFT_CYCLES_PER_SECOND;
}
