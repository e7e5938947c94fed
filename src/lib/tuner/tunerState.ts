import { calculateCents } from "../music/cents";
import { selectTarget, type TargetSelection } from "./selectTarget";
import type { OffsetUnit, Target } from "./targets";

export const IN_TUNE_TOLERANCE_CENTS = 2;
export const PRECISION_TOLERANCE_CENTS = 0.5;

/** Bridges the gap in detection at a new pluck, so that the display does not blink. */
const DROPOUT_HOLD_MS = 300;

/** An excursion from the tolerance that is shorter than this is measurement noise. */
const SPIKE_HOLD_MS = 150;

/** A peg that is turned through the target stays within the tolerance for less than this. */
const CONFIRMATION_MS = 400;

/** A pluck starts a few cents sharp, so only a larger and lasting offset revokes a confirmation. */
const REVOCATION = { toleranceRatio: 2, durationMs: 600 };

/** About 5 % of the readings in an attack are a wrong note, so one far from its target is withheld. */
const ATTACK = { durationMs: 200, maxOffsetCents: 50 };

/** A strum implies a root an octave below its bass note. A string is rarely slack by a fifth. */
const CHORD_ROOT_CENTS = -700;

/** This raises a string's tension by a third. */
const TOO_TIGHT_CENTS = 250;

/** Which way the player must turn the peg. */
export type TuningDirection = "up" | "down" | "inTune";

export interface TunerReading {
  target: Target;
  frequencyHz: number;
  cents: number;
  direction: TuningDirection;
  isTargetLocked: boolean;
}

export interface TunerState {
  reading: TunerReading | null;
  /** The tolerance that readings are judged by. A display takes its scale from it. */
  toleranceCents: number;
  /** The unit of a display's scale and guidance. */
  offsetUnit: OffsetUnit;
  /** Whether the sounding note has stayed in tune for `CONFIRMATION_MS`. */
  isConfirmed: boolean;
  tunedStringIndexes: readonly number[];
  /** Time since a note was last heard on this stream. */
  silentMs: number;
  inToleranceMs: number;
  outOfToleranceMs: number;
  /** Time for which the offset has exceeded the tolerance by `REVOCATION.toleranceRatio`. */
  largeOffsetMs: number;
}

export interface TunerOptions extends TargetSelection {
  toleranceCents: number;
}

interface PitchFrame {
  /** Null when no note sounds. */
  frequencyHz: number | null;
  noteAgeMs: number;
  mayBeChordRoot: boolean;
  durationMs: number;
}

export const INITIAL_TUNER_STATE: TunerState = {
  reading: null,
  toleranceCents: IN_TUNE_TOLERANCE_CENTS,
  offsetUnit: "cent",
  isConfirmed: false,
  tunedStringIndexes: [],
  silentMs: Infinity,
  inToleranceMs: 0,
  outOfToleranceMs: 0,
  largeOffsetMs: 0,
};

export function getTuningDirection(cents: number, toleranceCents: number): TuningDirection {
  if (Math.abs(cents) <= toleranceCents) return "inTune";
  return cents < 0 ? "up" : "down";
}

export function isStringTooTight(reading: TunerReading): boolean {
  return reading.isTargetLocked && reading.cents > TOO_TIGHT_CENTS;
}

export function clearReading({
  toleranceCents,
  offsetUnit,
  tunedStringIndexes,
}: TunerState): TunerState {
  return { ...INITIAL_TUNER_STATE, toleranceCents, offsetUnit, tunedStringIndexes };
}

function isFarBelowStrings(frequencyHz: number, strings: Target[]): boolean {
  if (strings.length === 0) return false;
  const lowestHz = Math.min(...strings.map((target) => target.frequencyHz));
  return calculateCents(frequencyHz, lowestHz) < CHORD_ROOT_CENTS;
}

export function advanceTunerState(
  state: TunerState,
  frame: PitchFrame,
  options: TunerOptions,
): TunerState {
  const { frequencyHz, noteAgeMs, durationMs } = frame;
  if (frequencyHz === null) return applySilence(state, durationMs);
  if (frame.mayBeChordRoot && isFarBelowStrings(frequencyHz, options.targets.strings))
    return applySilence(state, durationMs);

  const target = selectTarget(frequencyHz, options, state.reading?.target);
  const cents = calculateCents(frequencyHz, target.frequencyHz);
  if (noteAgeMs < ATTACK.durationMs && Math.abs(cents) > ATTACK.maxOffsetCents)
    return applySilence(state, durationMs);

  const direction = getTuningDirection(cents, options.toleranceCents);
  const targetState = target === state.reading?.target ? state : clearReading(state);
  const isTargetLocked =
    target.stringIndex !== null && target.stringIndex === options.lockedStringIndex;
  const reading = { target, frequencyHz, cents, direction, isTargetLocked };
  const isOffsetLarge = Math.abs(cents) > REVOCATION.toleranceRatio * options.toleranceCents;
  const nextState = {
    ...applyReading(targetState, reading, durationMs),
    largeOffsetMs: isOffsetLarge ? targetState.largeOffsetMs + durationMs : 0,
  };

  if (nextState.inToleranceMs >= CONFIRMATION_MS) return setConfirmed(nextState, target, true);
  if (nextState.largeOffsetMs >= REVOCATION.durationMs)
    return setConfirmed(nextState, target, false);
  return nextState;
}

function applySilence(state: TunerState, durationMs: number): TunerState {
  const silentMs = state.silentMs + durationMs;
  return { ...(silentMs < DROPOUT_HOLD_MS ? state : clearReading(state)), silentMs };
}

function applyReading(state: TunerState, reading: TunerReading, durationMs: number): TunerState {
  const isInTune = reading.direction === "inTune";
  const outOfToleranceMs = isInTune ? 0 : state.outOfToleranceMs + durationMs;
  const isSpike =
    !isInTune && state.reading?.direction === "inTune" && outOfToleranceMs < SPIKE_HOLD_MS;
  // A spike costs only its own duration, so a note that is mostly in tune is still confirmed.
  const retainedMs = isSpike ? Math.max(0, state.inToleranceMs - durationMs) : 0;
  const inToleranceMs = isInTune ? state.inToleranceMs + durationMs : retainedMs;
  return {
    ...state,
    reading: isSpike ? state.reading : reading,
    silentMs: 0,
    inToleranceMs,
    outOfToleranceMs,
  };
}

/** Keeps the identity of `tunedStringIndexes` unless its content changes. */
function setConfirmed(
  state: TunerState,
  { stringIndex }: Target,
  isConfirmed: boolean,
): TunerState {
  if (stringIndex === null || state.tunedStringIndexes.includes(stringIndex) === isConfirmed) {
    return { ...state, isConfirmed };
  }
  const tunedStringIndexes = isConfirmed
    ? [...state.tunedStringIndexes, stringIndex]
    : state.tunedStringIndexes.filter((index) => index !== stringIndex);
  return { ...state, isConfirmed, tunedStringIndexes };
}
