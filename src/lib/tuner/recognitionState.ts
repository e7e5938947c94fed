import { calculateCents } from "../music/cents";
import type { StrumFrame } from "../pitch";
import type { TuningCandidates } from "../pitch/strum/tuningCandidates";
import { type PluckRecord, recognizePlucks } from "./pluckRecognition";

/** A tuning is recognized when nothing has contradicted it for this long. */
const RECOGNITION_HOLD_MS = 2000;
/** A string can be retuned unheard, so a pluck is evidence for no longer than this. */
const PLUCK_EXPIRY_MS = 30_000;
/** A smaller change in a sounding pluck is not compared with every tuning again. */
const MINIMUM_PITCH_CHANGE_CENTS = 2;

/** Every time is a position in the audio stream. */
export interface RecognitionState {
  timeMs: number;
  /** Since the last strum, oldest first. */
  plucks: PluckRecord[];
  /** Whether the last of `plucks` still sounds. */
  isPluckSounding: boolean;
  match: { tuningId: string; startMs: number } | null;
}

export const INITIAL_RECOGNITION_STATE: RecognitionState = {
  timeMs: 0,
  plucks: [],
  isPluckSounding: false,
  match: null,
};

function updateMatch(
  { match }: RecognitionState,
  tuningId: string | null,
  startMs: number,
): RecognitionState["match"] {
  if (tuningId === null) return null;
  return tuningId === match?.tuningId ? match : { tuningId, startMs };
}

/** Returns `state.plucks` itself when `pluckHz` adds nothing to it. */
function recordPluck(
  { plucks, isPluckSounding, timeMs }: RecognitionState,
  pluckHz: number,
): PluckRecord[] {
  if (!isPluckSounding) {
    const recentPlucks = plucks.filter(({ startMs }) => timeMs - startMs < PLUCK_EXPIRY_MS);
    return [...recentPlucks, { initialHz: pluckHz, finalHz: pluckHz, startMs: timeMs }];
  }
  const pluck = plucks[plucks.length - 1];
  if (Math.abs(calculateCents(pluckHz, pluck.finalHz)) < MINIMUM_PITCH_CHANGE_CENTS) return plucks;
  return [...plucks.slice(0, -1), { ...pluck, finalHz: pluckHz }];
}

export function advanceRecognitionState(
  previousState: RecognitionState,
  { strum, pluckHz, durationMs }: StrumFrame,
  tunings: TuningCandidates,
): RecognitionState {
  const timeMs = previousState.timeMs + durationMs;
  const state = { ...previousState, timeMs };
  if (strum) {
    const match = updateMatch(state, strum.recognizedTuningId, timeMs - strum.ageMs);
    return { ...INITIAL_RECOGNITION_STATE, timeMs, match };
  }
  if (pluckHz === null) return { ...state, isPluckSounding: false };

  const plucks = recordPluck(state, pluckHz);
  if (plucks === state.plucks) return state;
  const match = updateMatch(state, recognizePlucks(plucks, tunings), timeMs);
  return { timeMs, plucks, isPluckSounding: true, match };
}

export function getRecognizedTuningId({ match, timeMs }: RecognitionState): string | null {
  return match && timeMs - match.startMs >= RECOGNITION_HOLD_MS ? match.tuningId : null;
}
